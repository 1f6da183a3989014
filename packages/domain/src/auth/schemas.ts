import type { InferType } from 'yup';
import { createLineField, createObjectSchema, stringField } from '../common/fields';
import { emailField } from '../users/schemas';
import { CODE_LENGTH } from './one-time-code';

const codeField = stringField
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalidCodeFormat');

export const requestCodeSchema = createObjectSchema({ email: emailField.required() });

export const verifyCodeSchema = createObjectSchema({
  email: emailField.required(),
  code: codeField.required(),
  deviceName: createLineField(80),
});
export type VerifyCodeInput = InferType<typeof verifyCodeSchema>;
