import { getLocalDate } from '@centrespot/domain/availability/local-date';
import { DomainError } from '@centrespot/domain/common/errors';
import { splitSearchTerms } from '@centrespot/domain/common/text';
import { exportEndpoints } from '@centrespot/domain/exports/endpoints';
import { buildRefereeTable, buildTemplateTable } from '@centrespot/domain/exports/tables';
import type { ExportTable, TableFormat } from '@centrespot/domain/exports/types';
import { isImportKind } from '@centrespot/domain/imports/fields';
import { createDateFormatter } from '@centrespot/domain/messages/date-format';
import { getTranslator } from '@centrespot/domain/messages/translator';
import { getRequestLanguage } from '../../http/request-language';
import type { HttpExchange, Router } from '../../http/router';
import type { Services } from '../../services';
import {
  loadAppointmentSheet,
  loadAppointmentTable,
  loadMatchCountTable,
  type ExportContext,
} from './export-content';
import { attachFile } from './files/attach-file';

export function registerExportRoutes(router: Router, { store, clock, settings }: Services): void {
  const { association } = settings;

  function createContext({ request }: HttpExchange): ExportContext {
    const language = getRequestLanguage(request);
    const formatDate = createDateFormatter(language, association.timeZone);
    return { store, now: clock.getNow(), association, t: getTranslator(language), formatDate };
  }

  function appendToday(baseName: string): string {
    return `${baseName}-${getLocalDate(clock.getNow(), association.timeZone)}`;
  }

  function attachTable(
    { reply }: HttpExchange,
    baseName: string,
    table: ExportTable,
    format: TableFormat = 'xlsx',
  ): Promise<Buffer> {
    return attachFile(reply, baseName, { format, table });
  }

  router.addRoute(exportEndpoints.exportAppointments, async (exchange, { query }) => {
    const table = await loadAppointmentTable(createContext(exchange), query);
    return attachTable(exchange, appendToday('appointments'), table, query.format);
  });

  router.addRoute(exportEndpoints.exportAppointmentSheet, async (exchange, { query }) => {
    const sheet = await loadAppointmentSheet(createContext(exchange), query);
    return attachFile(exchange.reply, appendToday('appointment-sheet'), { format: 'pdf', sheet });
  });

  router.addRoute(exportEndpoints.exportMatchCounts, async (exchange, { query }) => {
    const table = await loadMatchCountTable(createContext(exchange), query);
    return attachTable(exchange, appendToday('matches-per-referee'), table, query.format);
  });

  router.addRoute(exportEndpoints.exportReferees, async (exchange, { query }) => {
    const { active, category, search, format } = query;
    const searchTerms = search ? splitSearchTerms(search) : undefined;
    const users = await store.users.list({ roles: ['referee'], active, category, searchTerms });
    const referees = users.filter(({ anonymisedAt }) => anonymisedAt === null);
    const table = buildRefereeTable(referees, createContext(exchange).t);
    return attachTable(exchange, appendToday('referees'), table, format);
  });

  router.addRoute(exportEndpoints.getImportTemplate, (exchange, { params: { kind }, query }) => {
    if (!isImportKind(kind)) throw new DomainError('not_found');
    const table = buildTemplateTable(kind, createContext(exchange).t);
    return attachTable(exchange, `${kind}-template`, table, query.format);
  });
}
