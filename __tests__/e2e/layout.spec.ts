import { LANGUAGES } from "../../src/models/Language";
import { ALL_SCENES } from "./scenes/allScenes";
import { openScene } from "./scenes/Scene";
import { findControlProblems } from "./support/findControlProblems";
import { findLayoutProblems } from "./support/findLayoutProblems";
import { expect, test } from "./support/fixtures";

/** Each step changes one control of the panel, starting from 320 × 568 with 100% text. */
const DISPLAY_STEPS = [
  { label: "Frame size", value: "320x568" },
  { label: "Text scale", value: "2" },
  { label: "Frame size", value: "430x932" },
  { label: "Text scale", value: "1" },
];

/** A screen mounts its content a few frames after its header, and an empty screen has no problems. */
const CONTENT_MOUNT_DELAY_MS = 300;

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const scene of ALL_SCENES) {
  for (const language of LANGUAGES) {
    test(`${scene.name} in ${language} is legible and accessible on every display`, async ({
      preview,
      page,
    }) => {
      // 12-hour times are the longer ones.
      await openScene(preview, scene, language, {
        frameSize: "320x568",
        clock: { uses24HourClock: false },
      });

      await page.waitForTimeout(CONTENT_MOUNT_DELAY_MS);

      for (const { label, value } of DISPLAY_STEPS) {
        await preview.panel.getByLabel(label).selectOption(value);
        const message = `after setting "${label}" to ${value}`;
        await expect
          .poll(() => preview.phone.evaluate(findLayoutProblems), { message })
          .toEqual([]);
        await expect
          .poll(() => preview.phone.evaluate(findControlProblems), { message })
          .toEqual([]);
      }
    });
  }
}
