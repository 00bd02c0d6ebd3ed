import * as v from "valibot";

export const isoDateTimeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

/** An array schema that drops invalid items and keeps the valid ones. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((items) =>
      items.flatMap((item) => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

type FieldSchemas<Value> = {
  [Key in keyof Value]: v.GenericSchema<unknown, Value[Key]>;
};

/** An object schema in which each missing or invalid field takes its value from `defaults`. */
export function createRecordSchema<Value extends object>(
  fieldSchemas: FieldSchemas<Value>,
  defaults: Value,
): v.GenericSchema<unknown, Value> {
  const keys = Object.keys(fieldSchemas) as (keyof Value & string)[];
  return v.pipe(
    v.fallback(v.record(v.string(), v.unknown()), {}),
    v.transform((fields) => {
      const record = { ...defaults };
      for (const key of keys) {
        const schema: v.GenericSchema<unknown, Value[typeof key]> =
          fieldSchemas[key];
        const result = v.safeParse(schema, fields[key]);
        if (result.success) {
          record[key] = result.output;
        }
      }
      return record;
    }),
  );
}
