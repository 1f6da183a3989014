import { createFieldError } from '../common/errors';

/** Throws `invalid` for the missing field when only one of two coordinates is set. */
export function assertCoordinatePair<Field extends string>(
  record: Record<NoInfer<Field>, number | null>,
  fields: [latitude: Field, longitude: Field],
): void {
  const missingFields = fields.filter((field) => record[field] === null);
  const [missingField] = missingFields;
  if (missingField !== undefined && missingFields.length === 1) {
    throw createFieldError(missingField, 'required');
  }
}
