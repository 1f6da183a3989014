import {
  ACTIVE_STATUSES,
  CREW_ROLES,
  type CrewRole,
  type CrewSlotSummary,
} from '../assignments/types';
import { formatLocalDateTime } from '../common/time-zone';
import { MAIN_FIELDS, type ImportField, type ImportKind } from '../imports/fields';
import type { MatchListItem } from '../matches/types';
import type { Translate } from '../messages/translator';
import type { User } from '../users/types';
import type { ExportCell, ExportTable } from './types';

function translateHeaders(fields: readonly ImportField[], t: Translate): string[] {
  return fields.map((field) => t(`importing.fields.${field}`));
}

export function findOfficial(match: MatchListItem, role: CrewRole): CrewSlotSummary | undefined {
  return match.crew.find((slot) => slot.role === role && ACTIVE_STATUSES.includes(slot.status));
}

export function buildTemplateTable(kind: ImportKind, t: Translate): ExportTable {
  const headers = translateHeaders(MAIN_FIELDS[kind], t);
  return { sheetName: t('exporting.sheetNames.template'), headers, rows: [] };
}

export function buildAppointmentTable(rows: ExportCell[][], t: Translate): ExportTable {
  const fields: ImportField[] = [...MAIN_FIELDS.fixtures, 'status'];
  const crewHeaders = CREW_ROLES.map((role) => t(`common.roles.${role}`)).flatMap((role) => [
    role,
    t('exporting.columns.response', { role }),
  ]);
  const headers = [
    ...translateHeaders(fields, t),
    ...crewHeaders,
    ...translateHeaders(['city', 'season', 'timeZone'], t),
  ];
  return { sheetName: t('exporting.sheetNames.appointments'), headers, rows };
}

export function buildAppointmentRows(
  matches: readonly MatchListItem[],
  timeZone: string,
  t: Translate,
): ExportCell[][] {
  const statusLabels = t('common.statuses', { returnObjects: true });
  return matches.map((match) => {
    const [date = '', time = ''] = formatLocalDateTime(match.kickoffAt, timeZone).split('T');
    const crewCells = CREW_ROLES.flatMap((role) => {
      const official = findOfficial(match, role);
      return official ? [official.fullName, statusLabels[official.status]] : [null, null];
    });
    return [
      { date },
      time,
      match.homeTeam.name,
      match.awayTeam.name,
      match.stadium.name,
      match.competition.name,
      match.round,
      match.fixtureNo,
      statusLabels[match.status],
      ...crewCells,
      match.stadium.city,
      match.competition.season,
      timeZone,
    ];
  });
}

export function buildRefereeTable(referees: readonly User[], t: Translate): ExportTable {
  const { categories, duties } = t('common', { returnObjects: true });
  const accountLabels = t('exporting.accounts', { returnObjects: true });
  return {
    sheetName: t('exporting.sheetNames.referees'),
    headers: [...translateHeaders(MAIN_FIELDS.referees, t), t('exporting.columns.account')],
    rows: referees.map((referee) => [
      referee.fullName,
      referee.email,
      referee.phone,
      referee.licenceNo,
      referee.category && categories[referee.category],
      referee.duties.map((duty) => duties[duty]).join(', '),
      referee.active ? accountLabels.active : accountLabels.inactive,
    ]),
  };
}
