import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";
import { createWidget } from "../../src/platform/createWidget";

function setUpWidget(storedJson?: string | null) {
  const widgetBridge = {
    writeSnapshot: jest.fn(),
    readPauseChange: jest.fn().mockResolvedValue(storedJson),
    clear: jest.fn(),
  };
  return { widget: createWidget(widgetBridge), widgetBridge };
}

it("writes the snapshot as JSON", async () => {
  const { widget, widgetBridge } = setUpWidget();

  await widget.writeSnapshot({ version: 1 } as WidgetSnapshot);

  expect(widgetBridge.writeSnapshot).toHaveBeenCalledWith('{"version":1}');
});

it("parses the stored pause change", async () => {
  const { widget } = setUpWidget('{"paused":true,"changedAtMs":1799675880000}');

  expect(await widget.readPauseChange()).toEqual({
    paused: true,
    changedAtMs: 1799675880000,
  });
});

it.each([null, undefined])("reads %s as no pause change", async (stored) => {
  expect(await setUpWidget(stored).widget.readPauseChange()).toBeNull();
});

it.each(["{", '{"paused":true}', '{"paused":1,"changedAtMs":5}'])(
  "rejects the invalid pause change %s",
  async (storedJson) => {
    await expect(
      setUpWidget(storedJson).widget.readPauseChange(),
    ).rejects.toThrow("Invalid");
  },
);
