import * as v from "valibot";

import { createListSchema, createRecordSchema } from "./schemaHelpers";

const QUIET_RULE_IDS = ["weekday", "weekend"] as const;

export type QuietRuleId = (typeof QUIET_RULE_IDS)[number];

export interface QuietPeriod {
  /** Local time as HH:MM, inclusive. */
  start: string;
  /** Local time as HH:MM, exclusive; 00:00 means 24:00. */
  end: string;
}

export interface QuietRule extends QuietPeriod {
  id: QuietRuleId;
  enabled: boolean;
}

export const NIGHT_PERIOD: QuietPeriod = { start: "22:00", end: "07:00" };

export function isValidQuietPeriod({ start, end }: QuietPeriod): boolean {
  return start !== end;
}

export function replaceQuietRule(
  quietRules: QuietRule[],
  replacement: QuietRule,
): QuietRule[] {
  return quietRules.map((rule) =>
    rule.id === replacement.id ? replacement : rule,
  );
}

const timeOfDaySchema = v.pipe(
  v.string(),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/),
);

function parseQuietRule(id: QuietRuleId, storedRule: unknown): QuietRule {
  const schema = createRecordSchema<QuietRule>(
    {
      id: v.literal(id),
      enabled: v.boolean(),
      start: timeOfDaySchema,
      end: timeOfDaySchema,
    },
    { id, enabled: false, ...NIGHT_PERIOD },
  );
  const rule = v.parse(schema, storedRule);
  return isValidQuietPeriod(rule) ? rule : { ...rule, ...NIGHT_PERIOD };
}

/** Always outputs two rules: weekday, then weekend. */
export const quietRulesSchema = v.pipe(
  createListSchema(v.looseObject({ id: v.string() })),
  v.transform((storedRules) =>
    QUIET_RULE_IDS.map((id) =>
      parseQuietRule(
        id,
        storedRules.find((rule) => rule.id === id),
      ),
    ),
  ),
);
