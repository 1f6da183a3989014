import { declareType, defineEndpoint } from '../common/endpoint';
import { importQuerySchema, importRequestSchema } from './schemas';
import type { ImportReport } from './types';

export const importEndpoints = {
  importFile: defineEndpoint({
    method: 'POST',
    path: '/imports/:kind',
    access: 'staff',
    summary: 'Import fixtures, referees, stadiums or teams from the CSV or XLSX bytes in the body',
    query: importQuerySchema,
    requestMediaType: 'application/octet-stream',
    response: declareType<ImportReport>(),
  }),
  importEncodedFile: defineEndpoint({
    method: 'POST',
    path: '/imports',
    access: 'staff',
    summary: 'Import a base64-encoded file, with more choices than fit into a query string',
    body: importRequestSchema,
    response: declareType<ImportReport>(),
  }),
  listTimeZones: defineEndpoint({
    method: 'GET',
    path: '/time-zones',
    access: 'staff',
    summary: "List the time zones in which a file's times can be read",
    response: declareType<{ timeZones: string[] }>(),
  }),
  countUninvitedReferees: defineEndpoint({
    method: 'GET',
    path: '/invitations',
    access: 'staff',
    summary: 'Count the active referees who have never been invited',
    response: declareType<{ uninvitedCount: number }>(),
  }),
  inviteReferees: defineEndpoint({
    method: 'POST',
    path: '/invitations',
    access: 'staff',
    summary: 'Invite every active referee who has never been invited',
    response: declareType<{ invitedCount: number }>(),
  }),
};
