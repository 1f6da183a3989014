import { boolean } from 'yup';
import { declareType, defineEndpoint } from '../common/endpoint';
import { createObjectSchema } from '../common/fields';
import type { Fairness } from './types';

export const fairnessEndpoints = {
  getFairness: defineEndpoint({
    method: 'GET',
    path: '/competitions/:id/fairness',
    access: 'staff',
    summary: 'Get the load per referee, role and team in one season of a competition',
    query: createObjectSchema({ includeDrafts: boolean() }),
    response: declareType<Fairness>(),
  }),
};
