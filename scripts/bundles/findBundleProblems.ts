export const MAX_BYTECODE_BYTES = 4_800_000;

export function findBundleProblems(
  sourcePaths: string[],
  bytecodeBytes: number,
): string[] {
  const problems = sourcePaths
    .filter((sourcePath) => sourcePath.startsWith("dev/"))
    .map((sourcePath) => `${sourcePath} is in the release bundle`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecode of ${bytecodeBytes} bytes exceeds the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}
