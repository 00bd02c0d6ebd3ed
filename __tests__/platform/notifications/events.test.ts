import { loadNotifications } from "./loadNotifications";

const { EventType } = jest.requireActual("@notifee/react-native/jest-mock");

function createEvent(type: number, id?: string) {
  return { type, detail: id === undefined ? {} : { notification: { id } } };
}

function setUpHandler() {
  const context = loadNotifications("android");
  const handler = jest.fn().mockResolvedValue(undefined);
  context.notifications.setCueDeliveredHandler(handler);
  return { ...context, handler };
}

describe("setCueDeliveredHandler", () => {
  it("calls the handler once for a cue in the foreground", () => {
    const { emitForegroundEvent, handler } = setUpHandler();

    emitForegroundEvent(createEvent(EventType.DELIVERED, "cue-1400"));

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it("keeps the headless task alive until the handler resolves", async () => {
    const { runHeadlessTask, handler } = setUpHandler();
    let isHandled = false;
    handler.mockImplementation(async () => {
      await new Promise(setImmediate);
      isHandled = true;
    });

    await runHeadlessTask(createEvent(EventType.DELIVERED, "cue-1400"));

    expect(isHandled).toBe(true);
  });

  it.each([
    ["DELIVERED", "countdown"],
    ["DELIVERED", "notice"],
    ["TRIGGER_NOTIFICATION_CREATED", "cue-1400"],
    ["DISMISSED", "cue-1400"],
    ["PRESS", "cue-1400"],
    ["APP_BLOCKED", undefined],
  ])("ignores %s for id %s", async (typeName, id) => {
    const { runHeadlessTask, handler } = setUpHandler();

    await runHeadlessTask(createEvent(EventType[typeName], id));

    expect(handler).not.toHaveBeenCalled();
  });

  it("logs a rejection and still finishes the headless task", async () => {
    const { runHeadlessTask, handler, errorLog } = setUpHandler();
    const error = new Error("storage unavailable");
    handler.mockRejectedValue(error);

    await runHeadlessTask(createEvent(EventType.DELIVERED, "cue-1400"));

    expect(errorLog.report).toHaveBeenCalledWith(
      "notifications.handleCueDelivered",
      error,
    );
  });
});
