import * as v from "valibot";

import type { Widget } from "../core/services/Widget";
import type { Spec as WidgetBridge } from "./specs/NativeWidgetBridge";

const pauseChangeJsonSchema = v.nullable(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ paused: v.boolean(), changedAtMs: v.number() }),
  ),
);

export function createWidget(widgetBridge: WidgetBridge): Widget {
  return {
    writeSnapshot: (snapshot) =>
      widgetBridge.writeSnapshot(JSON.stringify(snapshot)),
    // A promise that iOS resolves with nil yields undefined.
    readPauseChange: async () =>
      v.parse(
        pauseChangeJsonSchema,
        (await widgetBridge.readPauseChange()) ?? null,
      ),
    clear: () => widgetBridge.clear(),
  };
}
