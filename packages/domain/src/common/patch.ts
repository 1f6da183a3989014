import { isEqual } from 'es-toolkit/predicate';

/** Returns the fields of `patch` that are defined and differ from `record`. */
export function listChangedFields<Patch extends object>(
  record: NoInfer<Patch>,
  patch: Patch,
): (keyof Patch)[] {
  const fields = Object.keys(patch) as (keyof Patch)[];
  return fields.filter(
    (field) => patch[field] !== undefined && !isEqual(patch[field], record[field]),
  );
}

/** Returns `record` with the defined fields of `patch`. A null value clears its field. */
export function applyPatch<Value extends object>(
  record: Value,
  patch: Partial<NoInfer<Value>>,
): Value {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedEntries) };
}
