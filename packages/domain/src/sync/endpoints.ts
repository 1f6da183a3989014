import { declareType, defineEndpoint } from '../common/endpoint';
import { createObjectSchema, stringField } from '../common/fields';
import type { SyncResponse } from './types';

export const syncCursorField = stringField.matches(/^\d{1,9}$/, 'invalidValue');

export const syncEndpoints = {
  getSync: defineEndpoint({
    method: 'GET',
    path: '/sync',
    access: 'user',
    summary: "Get the user's assignments, alerts and reminders, or what changed after `since`",
    query: createObjectSchema({ since: syncCursorField }),
    response: declareType<SyncResponse>(),
  }),
};
