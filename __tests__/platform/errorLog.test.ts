import { errorLog } from "../../src/platform/errorLog";

it("writes the operation and the error to the console", () => {
  const logError = jest.spyOn(console, "error").mockImplementation();
  const error = new Error("timeout");

  errorLog.report("calendar.busyBlocks", error);

  expect(logError).toHaveBeenCalledWith("calendar.busyBlocks failed", error);
});
