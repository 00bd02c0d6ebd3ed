import { statSync } from "node:fs";

import { compileBytecode } from "./compileBytecode";
import { createBundle, PLATFORMS } from "./createBundle";
import { findBundleProblems, MAX_BYTECODE_BYTES } from "./findBundleProblems";

for (const platform of PLATFORMS) {
  const { bundlePath, sourcePaths } = createBundle(platform);
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${bytecodeBytes} of ${MAX_BYTECODE_BYTES} bytes of bytecode`,
  );
  for (const problem of findBundleProblems(sourcePaths, bytecodeBytes)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
