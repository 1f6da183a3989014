import { expect, test } from 'vitest';
import { buildTestUser, NOW } from '../../test/builders';
import { getAccountStatus } from './account-status';

test.for([
  { name: 'an invited referee', fields: { invitedAt: NOW }, expected: 'active' },
  { name: 'a referee without an invitation', fields: { invitedAt: null }, expected: 'uninvited' },
  { name: 'the first admin', fields: { role: 'admin', invitedAt: null }, expected: 'active' },
  { name: 'a leaver', fields: { active: false, invitedAt: null }, expected: 'deactivated' },
  {
    name: 'an erased leaver',
    fields: { active: false, anonymisedAt: NOW },
    expected: 'anonymised',
  },
] as const)('the account of $name is $expected', ({ fields, expected }) => {
  expect(getAccountStatus(buildTestUser(fields))).toBe(expected);
});
