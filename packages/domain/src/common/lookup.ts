export function indexById<Value extends { id: string }>(
  records: readonly Value[],
): Map<string, Value> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Reads a key whose presence is an invariant, such as the target of a foreign key. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Map has no entry for key ${String(key)}`);
  return value;
}
