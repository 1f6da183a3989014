import { declareType, defineEndpoint } from '../common/endpoint';
import type { Association } from './types';

export const associationEndpoints = {
  getAssociation: defineEndpoint({
    method: 'GET',
    path: '/association',
    access: 'public',
    summary: "Get the association's name, time zone, country and default language",
    response: declareType<Association>(),
  }),
};
