import type { InferType } from 'yup';
import {
  createLineField,
  createListField,
  createObjectSchema,
  createTextField,
  idField,
} from '../common/fields';
import { categoryField } from '../users/schemas';

export const MAX_ALERT_TITLE_LENGTH = 80;
export const MAX_ALERT_BODY_LENGTH = 1000;

export const sendAlertSchema = createObjectSchema({
  title: createLineField(MAX_ALERT_TITLE_LENGTH).required(),
  body: createTextField(MAX_ALERT_BODY_LENGTH).required(),
  audienceCategory: categoryField,
});
export type SendAlertInput = InferType<typeof sendAlertSchema>;

export const markAlertsReadSchema = createObjectSchema({
  alertIds: createListField(idField.required(), 1000).required(),
});
