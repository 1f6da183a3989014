import { addDuration } from '../common/time';
import type { Load } from '../fairness/role-groups';
import { addToLoad } from '../fairness/season';
import type { MatchListItem } from '../matches/types';
import type { FormatDate } from '../messages/date-format';
import type { Translate } from '../messages/translator';
import type { User } from '../users/types';
import type { MatchCountsQuery } from './schemas';
import type { ExportTable } from './types';

export type MatchCounts = Map<string, Load>;

/** Adds the accepted assignments of the completed ones among `matches`, by referee id. */
export function addMatchCounts(counts: MatchCounts, matches: readonly MatchListItem[]): void {
  const slots = matches.flatMap(({ status, crew }) => (status === 'completed' ? crew : []));
  for (const { refereeId, role, status } of slots) {
    if (status === 'accepted') counts.set(refereeId, addToLoad([{ role }], counts.get(refereeId)));
  }
}

export function formatPeriod(
  query: Pick<MatchCountsQuery, 'from' | 'to'>,
  t: Translate,
  formatDate: FormatDate,
): string {
  const from = query.from && formatDate(query.from, 'date');
  // `to` is exclusive, and people name the last day that a period includes.
  const to = query.to && formatDate(addDuration(query.to, -1), 'date');
  if (from && to) return t('exporting.periods.between', { from, to });
  if (from) return t('exporting.periods.from', { from });
  return to ? t('exporting.periods.until', { to }) : t('exporting.periods.all');
}

/** Lists the `referees` who have a count, in their given order. */
export function buildMatchCountTable(
  title: string,
  referees: readonly User[],
  counts: MatchCounts,
  t: Translate,
): ExportTable {
  const categoryLabels = t('common.categories', { returnObjects: true });
  return {
    sheetName: t('exporting.sheetNames.matchCounts'),
    title,
    headers: [
      t('importing.fields.fullName'),
      t('importing.fields.licenceNo'),
      t('importing.fields.category'),
      t('common.roles.main'),
      t('exporting.columns.assistant'),
      t('common.roles.fourth'),
      t('exporting.columns.total'),
    ],
    rows: referees.flatMap(({ id, fullName, licenceNo, category }) => {
      const { main = 0, assistant = 0, fourth = 0 } = counts.get(id) ?? {};
      const total = main + assistant + fourth;
      const categoryLabel = category && categoryLabels[category];
      return total > 0
        ? [[fullName, licenceNo, categoryLabel, main, assistant, fourth, total]]
        : [];
    }),
  };
}
