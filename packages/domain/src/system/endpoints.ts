import { declareType, defineEndpoint } from '../common/endpoint';

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answer 200 when the store answers',
    response: declareType<{ status: 'ok' }>(),
  }),
};
