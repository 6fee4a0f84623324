/** Computes one value per object, e.g. a lazily created singleton per runtime. */
export function memoizeByKey<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const valueByKey = new WeakMap<Key, Value>();
  return key => {
    const value = valueByKey.get(key) ?? create(key);
    valueByKey.set(key, value);
    return value;
  };
}
