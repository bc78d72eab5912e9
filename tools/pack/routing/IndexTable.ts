/** Numbers distinct values in order of first appearance. */
export class IndexTable<Value> {
  readonly values: Value[] = [];
  private readonly indexByKey = new Map<unknown, number>();

  /** Returns the index of the value with `key`, which is `value` if the key is new. */
  addValue(value: Value, key: unknown = value): number {
    let index = this.indexByKey.get(key);
    if (index === undefined) {
      index = this.values.push(value) - 1;
      this.indexByKey.set(key, index);
    }
    return index;
  }
}
