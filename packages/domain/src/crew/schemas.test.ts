import { expect, test } from 'vitest';
import { parseInput } from '../common/validation';
import { sendCrewSchema } from './schemas';

test('a crew request with null in its optional fields equals one without them', () => {
  const crew = [{ role: 'main', refereeId: '00000000-0000-4000-8000-000000000001' }];

  const input = parseInput(sendCrewSchema, { crew, respondBy: null, overrideRefereeIds: null });

  expect(input).toEqual({ crew });
});
