import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Returns the standard output of `command`. Throws if it is missing or fails. */
export function runTool(
  command: string,
  args: string[],
  input?: NodeJS.ArrayBufferView,
): Buffer {
  return execFileSync(command, args, {
    input,
    stdio: "pipe",
    maxBuffer: Infinity,
  });
}

export function withTemporaryDirectory<Result>(
  callback: (directory: string) => Result,
): Result {
  const directory = mkdtempSync(path.join(tmpdir(), "emberbell-audio-"));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
