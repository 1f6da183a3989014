import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { InferType } from 'yup';
import {
  allowBlank,
  createIntegerField,
  createLineField,
  createListField,
  createObjectSchema,
  stringField,
} from '../common/fields';
import { isTimeZone } from '../common/time-zone';

export const MAX_BLOCK_NOTE_LENGTH = 100;

const DATE_PATTERN = /^2\d{3}-\d\d-\d\d$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const dateField = stringField.test(
  'date',
  'invalidDate',
  (value) => !value || (DATE_PATTERN.test(value) && isValid(parseISO(value))),
);
const timeField = stringField.test(
  'time',
  'invalidTime',
  (value) => !value || TIME_PATTERN.test(value),
);

/** The fields are those of `UnavailablePeriod`. `buildPeriod` checks them against each other. */
export const availabilityBlockSchema = createObjectSchema({
  startDate: dateField.required(),
  /** When absent: `startDate`, or no end if `weekdays` is given. */
  endDate: allowBlank(dateField),
  weekdays: createListField(createIntegerField(1, 7).required(), 7).min(1, 'chooseOne').nullable(),
  startTime: allowBlank(timeField),
  endTime: allowBlank(timeField),
  /** The device's zone. The default is the association's. */
  timeZone: stringField.test(
    'timeZone',
    'invalidTimeZone',
    (value) => value === undefined || isTimeZone(value),
  ),
  note: allowBlank(createLineField(MAX_BLOCK_NOTE_LENGTH)),
});
export type AvailabilityBlockInput = InferType<typeof availabilityBlockSchema>;
