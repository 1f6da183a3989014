import type { Association } from '@centrespot/domain/association/types';
import { createFieldError } from '@centrespot/domain/common/errors';
import { buildAppointmentSheet } from '@centrespot/domain/exports/appointment-sheet';
import {
  addMatchCounts,
  buildMatchCountTable,
  formatPeriod,
  type MatchCounts,
} from '@centrespot/domain/exports/match-counts';
import type { MatchCountsQuery } from '@centrespot/domain/exports/schemas';
import { buildAppointmentRows, buildAppointmentTable } from '@centrespot/domain/exports/tables';
import type { AppointmentSheet, ExportCell, ExportTable } from '@centrespot/domain/exports/types';
import { MAX_ROW_COUNT } from '@centrespot/domain/imports/limits';
import type { MatchQuery } from '@centrespot/domain/matches/schemas';
import type { MatchListItem } from '@centrespot/domain/matches/types';
import type { FormatDate } from '@centrespot/domain/messages/date-format';
import type { Translate } from '@centrespot/domain/messages/translator';
import type { SystemContext } from '../../services';
import { listMatchesWithCrews, toMatchFilter } from '../matches/read-matches';

export interface ExportContext extends SystemContext {
  association: Association;
  t: Translate;
  formatDate: FormatDate;
}

const PAGE_SIZE = 1000;
const MAX_SHEET_MATCH_COUNT = 3000;

/** Yields the matches of `query` by kick-off, and throws `invalid` beyond `maxCount` of them. */
async function* readMatchPages(
  context: SystemContext,
  query: MatchQuery,
  maxCount = Infinity,
): AsyncGenerator<MatchListItem[]> {
  const filter = await toMatchFilter(context.store, query);
  let afterId: string | undefined;
  for (let matchCount = 0; ;) {
    const page = await listMatchesWithCrews(context, { ...filter, afterId, limit: PAGE_SIZE });
    matchCount += page.length;
    if (matchCount > maxCount) throw createFieldError('to', 'exportTooLarge', { max: maxCount });
    yield page;
    if (page.length < PAGE_SIZE) return;
    afterId = page.at(-1)?.id;
  }
}

export async function loadAppointmentTable(
  context: ExportContext,
  query: MatchQuery,
): Promise<ExportTable> {
  const rows: ExportCell[][] = [];
  for await (const matches of readMatchPages(context, query, MAX_ROW_COUNT)) {
    rows.push(...buildAppointmentRows(matches, context.association.timeZone, context.t));
  }
  return buildAppointmentTable(rows, context.t);
}

export async function loadAppointmentSheet(
  context: ExportContext,
  query: MatchQuery,
): Promise<AppointmentSheet> {
  const matches: MatchListItem[] = [];
  for await (const page of readMatchPages(context, query, MAX_SHEET_MATCH_COUNT)) {
    matches.push(...page);
  }
  return buildAppointmentSheet(matches, context);
}

export async function loadMatchCountTable(
  context: ExportContext,
  query: MatchCountsQuery,
): Promise<ExportTable> {
  const { store, association, t, formatDate } = context;
  const counts: MatchCounts = new Map();
  for await (const matches of readMatchPages(context, query)) addMatchCounts(counts, matches);

  const ids = query.competitionId ? [query.competitionId] : [];
  const [competition] = await store.catalog.competitions.list({ ids });
  const scope = { period: formatPeriod(query, t, formatDate), timeZone: association.timeZone };
  const title = competition
    ? t('exporting.competitionMatchCountsTitle', { ...scope, competition: competition.name })
    : t('exporting.matchCountsTitle', scope);
  return buildMatchCountTable(
    title,
    await store.users.list({ ids: [...counts.keys()] }),
    counts,
    t,
  );
}
