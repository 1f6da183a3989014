import type { Stadium, Team } from '../../catalog/types';
import { isUndecided } from '../cells/text';
import {
  labelChanges,
  mergeFields,
  planMergedRow,
  startHistory,
  type FieldValues,
} from '../merge-fields';
import { NameResolver } from '../names/name-resolver';
import { createStadiumResolver } from '../names/stadium-names';
import type { HistoryIndex, PlanContext } from '../plan-context';
import {
  DuplicateDetector,
  findArchivedProblem,
  findLengthProblem,
  findNameProblem,
  findShapeProblem,
  rejectRow,
  type PlannedRow,
  type RowBase,
} from '../planned-row';
import type { SourceRow } from '../table/source-table';
import {
  buildImportedStadium,
  buildImportedTeam,
  MAX_LENGTHS,
  type CatalogWrite,
} from './new-records';

export type TeamWrite = CatalogWrite<Team> & { newStadium?: Stadium };

function toTeamValues(team: Team): FieldValues<'shortName' | 'stadium'> {
  return { shortName: team.shortName, stadium: team.homeStadiumId };
}

/** Plans the rows of a team list, in file order. */
export class TeamPlanner {
  readonly teams: NameResolver<Team>;
  readonly stadiums: NameResolver<Stadium>;
  private readonly duplicates = new DuplicateDetector();

  constructor(
    catalog: { teams: readonly Team[]; stadiums: readonly Stadium[] },
    private readonly historyById: HistoryIndex,
    private readonly context: PlanContext,
  ) {
    this.teams = new NameResolver('teams', catalog.teams, { ...context, createMissing: true });
    this.stadiums = createStadiumResolver(catalog.stadiums, context);
  }

  planRow(sourceRow: SourceRow): PlannedRow<TeamWrite> {
    const { line, cells } = sourceRow;
    const { name, shortName } = cells;
    const row: RowBase = { line, values: cells };
    const problem = findShapeProblem(sourceRow) ?? findLengthProblem(cells, MAX_LENGTHS);
    if (problem || !name) return rejectRow(row, problem ?? { key: 'blankCell', field: 'name' });

    const team = this.teams.resolveName(name);
    const stadium =
      cells.stadium && !isUndecided(cells.stadium)
        ? this.stadiums.resolveName(cells.stadium)
        : undefined;
    row.names = stadium ? [team, stadium] : [team];
    const id = team.id ?? '';
    const homeStadiumId = stadium?.id ?? undefined;
    const isNewHome = homeStadiumId !== team.record?.homeStadiumId;
    const nameProblem =
      findNameProblem(row.names) ??
      findArchivedProblem(row.names, isNewHome ? [homeStadiumId] : []) ??
      this.duplicates.findProblem(line, id, `${shortName}|${homeStadiumId}`);
    if (nameProblem) return rejectRow(row, nameProblem);

    const newStadium =
      homeStadiumId && stadium?.resolution === 'create'
        ? buildImportedStadium(homeStadiumId, { name: stadium.name })
        : undefined;
    if (!team.record) {
      const record = buildImportedTeam(id, { name, shortName, homeStadiumId });
      const history = startHistory(id, toTeamValues(record));
      return { ...row, outcome: 'create', write: { record, newStadium }, history };
    }

    const merge = mergeFields(
      { id, values: toTeamValues(team.record), history: this.historyById.get(id) },
      { shortName, stadium: homeStadiumId },
      this.context.decisionByLine.get(line) === 'overwrite',
    );
    const changes = labelChanges(merge.changes, (value) =>
      value === newStadium?.id ? newStadium.name : this.stadiums.recordById.get(value)?.name,
    );
    const patch = { shortName: merge.patch.shortName, homeStadiumId: merge.patch.stadium };
    const write = { id, patch, newStadium: patch.homeStadiumId ? newStadium : undefined };
    return planMergedRow(row, { ...merge, changes }, write);
  }
}
