import { execFileSync } from "node:child_process";

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin",
  linux: "linux64-bin",
  win32: "win64-bin",
};

/** Compiles `bundlePath` with hermesc and returns the bytecode file's path. */
export function compileBytecode(bundlePath: string): string {
  const directory = HERMESC_DIRECTORIES[process.platform];
  if (directory === undefined) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${directory}/hermesc`,
    ["-O", "-w", "-emit-binary", "-out", bytecodePath, bundlePath],
    { stdio: "inherit" },
  );
  return bytecodePath;
}
