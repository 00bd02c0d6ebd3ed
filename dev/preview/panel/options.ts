import type { Fault } from "../../fakes/Fault";
import type { Permission, PromptAnswer } from "../../fakes/Permission";
import type { Options } from "./controls";

export const FAULT_OPTIONS: Options<Fault> = [
  ["none", "Works"],
  ["reject", "Fails"],
  ["hang", "Never answers"],
];

export const PERMISSION_OPTIONS: Options<Permission> = [
  ["undetermined", "Not asked"],
  ["granted", "Granted"],
  ["denied", "Denied"],
];

export const PROMPT_ANSWER_OPTIONS: Options<PromptAnswer> = [
  ["granted", "Allow"],
  ["denied", "Don't allow"],
];
