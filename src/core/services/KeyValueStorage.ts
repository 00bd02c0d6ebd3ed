export interface KeyValueStorage {
  /** Maps each key to its value, or to `null` if it has none. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
}
