/** With "hang", the call's promise never settles. */
export type Fault = "none" | "reject" | "hang";

/** Waits for `delayMs`, then settles as `fault` specifies. */
export async function simulateCall(
  operation: string,
  fault: Fault,
  delayMs: number = 0,
): Promise<void> {
  if (delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  if (fault === "reject") {
    throw new Error(`${operation} failed: fault is "reject"`);
  }
  if (fault === "hang") {
    await new Promise(() => {});
  }
}
