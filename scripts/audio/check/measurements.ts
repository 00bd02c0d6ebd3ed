export interface Measurement {
  subject: string;
  metric: string;
  /** One value per measured file. */
  values: number[];
  /** The inclusive range that every value must be in. */
  limits: { min?: number; max?: number };
}

export function isWithinLimits({ values, limits }: Measurement): boolean {
  const { min = -Infinity, max = Infinity } = limits;
  return (
    values.length > 0 && values.every((value) => value >= min && value <= max)
  );
}

/** Returns one row per subject and one column per metric, for `console.table`. */
export function formatTable(
  measurements: Measurement[],
): Record<string, Record<string, string>> {
  const rows: Record<string, Record<string, string>> = {};
  for (const { subject, metric, values } of measurements) {
    rows[subject] = { ...rows[subject], [metric]: formatRange(values) };
  }
  return rows;
}

export function formatRange(values: number[]): string {
  const extremes = [Math.min(...values), Math.max(...values)].map((value) =>
    Number(value.toFixed(2)),
  );
  return [...new Set(extremes)].join(" to ");
}
