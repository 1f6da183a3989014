// Each condition holds for an undefined filter value, as the store's contract requires.

export function isEqualTo<Value>(value: Value, expected: Value | undefined): boolean {
  return expected === undefined || value === expected;
}

export function isOneOf<Value>(value: Value, allowed: readonly Value[] | undefined): boolean {
  return allowed === undefined || allowed.includes(value);
}

export function isLessThan<Value extends string | number>(
  value: Value,
  bound: Value | undefined,
): boolean {
  return bound === undefined || value < bound;
}

export function isAtMost<Value extends string | number>(
  value: Value,
  bound: Value | undefined,
): boolean {
  return bound === undefined || value <= bound;
}

export function isAtLeast<Value extends string | number>(
  value: Value,
  bound: Value | undefined,
): boolean {
  return bound === undefined || value >= bound;
}
