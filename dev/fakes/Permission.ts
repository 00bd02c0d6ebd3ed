export type PromptAnswer = "granted" | "denied";

export type Permission = PromptAnswer | "undetermined";

/** The OS prompts only while the permission is undetermined. */
export function resolvePrompt(state: {
  permission: Permission;
  promptAnswer: PromptAnswer;
}): PromptAnswer {
  return state.permission === "undetermined"
    ? state.promptAnswer
    : state.permission;
}
