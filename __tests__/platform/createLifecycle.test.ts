import { AppRegistry, AppState, Linking } from "react-native";

import { createLifecycle } from "../../src/platform/createLifecycle";

function setUpLifecycle() {
  const systemBridge = {
    requestBackgroundRefresh: jest.fn(),
    prepareClipDirectory: jest.fn(),
    setVoiceClipPrefix: jest.fn(),
    startSystemEvents: jest.fn(),
    completeSystemEvent: jest.fn(),
    onSystemEvent: jest.fn(),
  };
  const errorLog = { report: jest.fn() };
  const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation();
  const handler = jest.fn().mockResolvedValue(undefined);
  const lifecycle = createLifecycle(systemBridge, errorLog);
  lifecycle.setSystemEventHandler(handler);
  const [taskName, createTask] = registerTask.mock.lastCall!;
  return {
    lifecycle,
    systemBridge,
    errorLog,
    handler,
    taskName,
    runHeadlessTask: createTask(),
    emitSystemEvent: systemBridge.onSystemEvent.mock.lastCall[0],
  };
}

describe("Android's headless task", () => {
  it("passes the event name of the task SystemEvent to the handler", async () => {
    const { taskName, runHeadlessTask, handler } = setUpLifecycle();

    await runHeadlessTask({ name: "boot" });

    expect([taskName, handler.mock.calls]).toEqual(["SystemEvent", [["boot"]]]);
  });

  it("logs a rejection and resolves, so that the task finishes", async () => {
    const { runHeadlessTask, handler, errorLog } = setUpLifecycle();
    const error = new Error("storage unavailable");
    handler.mockRejectedValue(error);

    await runHeadlessTask({ name: "boot" });

    expect(errorLog.report).toHaveBeenCalledWith(expect.any(String), error);
  });

  it("logs an unknown event name without calling the handler", async () => {
    const { runHeadlessTask, handler, errorLog } = setUpLifecycle();

    await runHeadlessTask({ name: "shutdown" });

    expect(handler).not.toHaveBeenCalled();
    expect(errorLog.report).toHaveBeenCalledTimes(1);
  });
});

describe("iOS's system events", () => {
  const EVENT = { taskId: "task-1", name: "backgroundRefresh" };

  it("subscribes before requesting the queued events", () => {
    const { onSystemEvent, startSystemEvents } = setUpLifecycle().systemBridge;

    expect(onSystemEvent.mock.invocationCallOrder[0]).toBeLessThan(
      startSystemEvents.mock.invocationCallOrder[0],
    );
  });

  it("completes the OS task after the handler resolves", async () => {
    const { emitSystemEvent, systemBridge } = setUpLifecycle();

    const completion = emitSystemEvent(EVENT);
    expect(systemBridge.completeSystemEvent).not.toHaveBeenCalled();
    await completion;

    expect(systemBridge.completeSystemEvent.mock.calls).toEqual([
      ["task-1", true],
    ]);
  });

  it("completes the OS task as failed after a rejection", async () => {
    const { emitSystemEvent, systemBridge, handler } = setUpLifecycle();
    handler.mockRejectedValue(new Error("storage unavailable"));

    await emitSystemEvent(EVENT);

    expect(systemBridge.completeSystemEvent.mock.calls).toEqual([
      ["task-1", false],
    ]);
  });
});

describe("foreground state", () => {
  it.each([
    ["active", true],
    ["inactive", true],
    ["background", false],
    ["unknown", false],
  ] as const)("maps %s to isInForeground %s", (appState, expected) => {
    AppState.currentState = appState;

    expect(setUpLifecycle().lifecycle.isInForeground()).toBe(expected);
  });

  it("reports each change once", () => {
    AppState.currentState = "active";
    const listener = jest.fn();
    setUpLifecycle().lifecycle.onForegroundChange(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    (["inactive", "background", "inactive", "active"] as const).forEach(
      (appState) => emitState(appState),
    );

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

it.each([
  ["emberbell://home", 1],
  ["emberbell://settings", 0],
])("reports the URL %s as %i home requests", (url, requestCount) => {
  const listener = jest.fn();
  setUpLifecycle().lifecycle.onHomeRequest(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });

  expect(listener).toHaveBeenCalledTimes(requestCount);
});
