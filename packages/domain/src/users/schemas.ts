import { boolean, number, type InferType } from 'yup';
import { latitudeField, longitudeField } from '../catalog/schemas';
import {
  allowBlank,
  castLowerCase,
  createEnumField,
  createLineField,
  createObjectSchema,
  createPatchSchema,
  createSetField,
  idField,
} from '../common/fields';
import { pageFields } from '../common/page';
import { LANGUAGES } from '../messages/languages';
import { parsePhoneNumber } from './phone';
import { CATEGORIES, DUTIES, REMINDER_LEAD_HOURS, USER_ROLES } from './types';

export const emailField = createLineField(254).transform(castLowerCase).email('invalidEmail');
export const fullNameField = createLineField(120);
export const categoryField = allowBlank(createEnumField(CATEGORIES));

const phoneField = createLineField(40)
  .when('$country', ([country]: (string | undefined)[], schema) =>
    schema.transform((value: unknown) =>
      typeof value === 'string' ? (parsePhoneNumber(value, country) ?? value) : value,
    ),
  )
  .test('phone', 'invalidPhone', (value) => !value || parsePhoneNumber(value) === value);

const preferenceFields = {
  reminderLeadHours: createSetField(
    number().oneOf(REMINDER_LEAD_HOURS).required(),
    REMINDER_LEAD_HOURS.length,
  ).min(1, 'chooseOne'),
  language: allowBlank(createEnumField(LANGUAGES)),
};

const userFields = {
  role: createEnumField(USER_ROLES).required(),
  fullName: fullNameField.required(),
  email: emailField.required(),
  phone: phoneField.required(),
  licenceNo: allowBlank(createLineField(40)),
  category: categoryField,
  duties: createSetField(createEnumField(DUTIES).required(), DUTIES.length).min(1, 'chooseOne'),
  homeLat: latitudeField.nullable(),
  homeLng: longitudeField.nullable(),
  excludedTeamIds: createSetField(idField.required(), 100),
  ...preferenceFields,
};

export const createUserSchema = createObjectSchema(userFields);
export type CreateUserInput = InferType<typeof createUserSchema>;

export const updateUserSchema = createPatchSchema({
  ...userFields,
  active: boolean(),
  /** With `active: false`, also withdraws accepted assignments whose kick-off is ahead. */
  withdrawAccepted: boolean(),
});
export type UpdateUserInput = InferType<typeof updateUserSchema>;

export const updateProfileSchema = createPatchSchema({
  phone: phoneField.required(),
  pushToken: allowBlank(createLineField(512)),
  receivesReminderMail: boolean(),
  sharesPhone: boolean(),
  ...preferenceFields,
});
export type UpdateProfileInput = InferType<typeof updateProfileSchema>;

export const userQuerySchema = createObjectSchema({
  role: createEnumField([...USER_ROLES, 'staff']),
  active: boolean(),
  category: createEnumField(CATEGORIES),
  search: createLineField(120),
  ...pageFields,
});
export type UserQuery = InferType<typeof userQuerySchema>;
