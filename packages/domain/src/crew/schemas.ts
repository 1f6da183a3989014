import { uniqBy } from 'es-toolkit/array';
import type { InferType } from 'yup';
import { CREW_ROLES } from '../assignments/types';
import {
  createEnumField,
  createListField,
  createObjectSchema,
  idField,
  ignoreNull,
  timestampField,
} from '../common/fields';
import { overrideRefereeIdsField } from '../matches/schemas';

export const crewRoleField = createEnumField(CREW_ROLES);

/** yup runs a list's tests before those of its items, so an item can still be null here. */
function hasDistinctRoles(slots: ({ role: string } | null)[] | undefined): boolean {
  return !slots || uniqBy(slots, (slot) => slot?.role).length === slots.length;
}

const slotRequestSchema = createObjectSchema({
  role: crewRoleField.required(),
  refereeId: idField.required(),
  /** The active assignment that this offer replaces. */
  replaces: idField.nullable(),
  /** The status of `replaces` that the sender saw. Another current one gives `slot_taken`. */
  replacesStatus: createEnumField(['pending', 'accepted']),
});
export type SlotRequest = InferType<typeof slotRequestSchema>;

export const sendCrewSchema = createObjectSchema({
  crew: createListField(slotRequestSchema, CREW_ROLES.length)
    .required()
    .min(1, 'chooseOne')
    .test('distinctRoles', 'roleTwice', hasDistinctRoles),
  respondBy: ignoreNull(timestampField),
  overrideRefereeIds: overrideRefereeIdsField,
});
export type SendCrewInput = InferType<typeof sendCrewSchema>;

const slotCorrectionSchema = createObjectSchema({
  role: crewRoleField.required(),
  refereeId: idField.nullable().defined(),
});
export type SlotCorrection = InferType<typeof slotCorrectionSchema>;

export const correctCrewSchema = createObjectSchema({
  crew: createListField(slotCorrectionSchema, CREW_ROLES.length)
    .required()
    .min(1, 'chooseOne')
    .test('distinctRoles', 'roleTwice', hasDistinctRoles),
});
