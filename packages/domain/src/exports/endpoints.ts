import { declareType, defineEndpoint } from '../common/endpoint';
import {
  appointmentSheetQuerySchema,
  appointmentsQuerySchema,
  matchCountsQuerySchema,
  refereesQuerySchema,
  templateQuerySchema,
} from './schemas';

/** Each answers with a file and names it in `Content-Disposition`. */
export const exportEndpoints = {
  exportAppointments: defineEndpoint({
    method: 'GET',
    path: '/exports/appointments',
    access: 'staff',
    summary: 'Download the matches of a filter with their crews, as XLSX or CSV',
    query: appointmentsQuerySchema,
    response: declareType<Uint8Array>(),
  }),
  exportAppointmentSheet: defineEndpoint({
    method: 'GET',
    path: '/exports/appointment-sheet',
    access: 'staff',
    summary: 'Download a printable PDF of the matches of a filter, without contact details',
    query: appointmentSheetQuerySchema,
    responseMediaType: 'application/pdf',
    response: declareType<Uint8Array>(),
  }),
  exportReferees: defineEndpoint({
    method: 'GET',
    path: '/exports/referees',
    access: 'staff',
    summary: 'Download the referee list as XLSX or CSV',
    query: refereesQuerySchema,
    response: declareType<Uint8Array>(),
  }),
  exportMatchCounts: defineEndpoint({
    method: 'GET',
    path: '/exports/match-counts',
    access: 'staff',
    summary: 'Download the completed matches per referee and role in a period, as XLSX or CSV',
    query: matchCountsQuerySchema,
    response: declareType<Uint8Array>(),
  }),
  getImportTemplate: defineEndpoint({
    method: 'GET',
    path: '/imports/:kind/template',
    access: 'staff',
    summary: 'Download an empty XLSX or CSV file with the columns of an import',
    query: templateQuerySchema,
    response: declareType<Uint8Array>(),
  }),
};
