import { createObjectSchema, createTextField } from '../common/fields';
import { matchVersionField } from '../matches/schemas';

export const MIN_REASON_LENGTH = 10;
export const MAX_REASON_LENGTH = 300;

/** The reason for a decline or a release request. */
export const reasonSchema = createObjectSchema({
  reason: createTextField(MAX_REASON_LENGTH, MIN_REASON_LENGTH).required(),
});

/** The version of the match that the app displays. */
export const displayedVersionSchema = createObjectSchema({ matchVersion: matchVersionField });
