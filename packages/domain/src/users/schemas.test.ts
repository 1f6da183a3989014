import { expect, test } from 'vitest';
import { parseInput, validateInput } from '../common/validation';
import { updateProfileSchema } from './schemas';

const context = { country: 'GB' };

test.for([
  '+447700900123',
  '07700 900123',
  '(07700) 900-123',
  '0044 7700 900123',
  '+44 (0)7700 900.123',
  '\u202a+44\u00a07700\u00a0900123\u202c',
])('the phone number %j is stored in E.164', (phone) => {
  expect(parseInput(updateProfileSchema, { phone }, context)).toEqual({ phone: '+447700900123' });
});

test.for(['12345', 'call 07700 900123', '+44 7700 900123 ext. 5', '+999 123456789'])(
  'the phone number %j is refused',
  (phone) => {
    expect(validateInput(updateProfileSchema, { phone }, context)).toMatchObject({
      fields: { phone: { key: 'invalidPhone' } },
    });
  },
);

test.for([
  { reminderLeadHours: [2], isValid: true },
  { reminderLeadHours: [24, 2], isValid: true },
  { reminderLeadHours: [], isValid: false },
  { reminderLeadHours: [12], isValid: false },
])('lead times of $reminderLeadHours are valid: $isValid', ({ reminderLeadHours, isValid }) => {
  expect(validateInput(updateProfileSchema, { reminderLeadHours }).isValid).toBe(isValid);
});
