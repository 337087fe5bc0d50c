/** Keeps the `capacity` most recently used values. */
export class LruCache<Key, Value> {
  /** A Map iterates in insertion order, so the first entry is the least recently used. */
  private readonly entries = new Map<Key, Value>();

  constructor(
    private readonly capacity: number,
    private readonly onEvict?: (value: Value) => void,
  ) {}

  getOrCreate(key: Key, createValue: () => Value): Value {
    const value = this.entries.get(key) ?? createValue();
    this.entries.delete(key);
    this.entries.set(key, value);
    for (const [oldestKey, oldestValue] of this.entries) {
      if (this.entries.size <= this.capacity) break;
      this.entries.delete(oldestKey);
      this.onEvict?.(oldestValue);
    }
    return value;
  }

  /** Does not call `onEvict`. */
  delete(key: Key): void {
    this.entries.delete(key);
  }
}
