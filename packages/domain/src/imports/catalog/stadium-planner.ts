import { round } from 'es-toolkit/math';
import type { Stadium } from '../../catalog/types';
import { getNameKey } from '../cells/text';
import { mergeFields, planMergedRow, startHistory, type FieldValues } from '../merge-fields';
import type { NameResolver } from '../names/name-resolver';
import { createStadiumNamer, createStadiumResolver } from '../names/stadium-names';
import type { HistoryIndex, PlanContext } from '../plan-context';
import {
  DuplicateDetector,
  findLengthProblem,
  findNameProblem,
  findShapeProblem,
  rejectRow,
  type PlannedRow,
  type RowBase,
} from '../planned-row';
import type { SourceRow } from '../table/source-table';
import { readLocation } from './location';
import { buildImportedStadium, MAX_LENGTHS, type CatalogWrite } from './new-records';

type StadiumValues = FieldValues<'city' | 'address' | 'location'>;

/** About ten centimetres. Spreadsheets round away the digits beyond. */
const COORDINATE_PRECISION = 6;
/** About two kilometres of latitude. */
const SAME_SITE_DEGREES = 0.02;

function toStadiumValues({ city, address, lat, lng }: Stadium): StadiumValues {
  const location =
    lat === null || lng === null
      ? null
      : `${round(lat, COORDINATE_PRECISION)}, ${round(lng, COORDINATE_PRECISION)}`;
  return { city: city || null, address: address || null, location };
}

function isSameSite(first: Stadium, second: Stadium): boolean {
  if (first.address && getNameKey(first.address) === getNameKey(second.address)) return true;
  const latDistance = Math.abs((first.lat ?? NaN) - (second.lat ?? NaN));
  const lngDistance = Math.abs((first.lng ?? NaN) - (second.lng ?? NaN));
  return latDistance < SAME_SITE_DEGREES && lngDistance < SAME_SITE_DEGREES;
}

/** Plans the rows of a stadium list, in file order. */
export class StadiumPlanner {
  readonly stadiums: NameResolver<Stadium>;
  private readonly getLookupName: ReturnType<typeof createStadiumNamer>;
  private readonly duplicates = new DuplicateDetector();

  constructor(
    rows: readonly SourceRow[],
    storedStadiums: readonly Stadium[],
    private readonly historyById: HistoryIndex,
    private readonly context: PlanContext,
  ) {
    this.stadiums = createStadiumResolver(storedStadiums, { ...context, createMissing: true });
    this.getLookupName = createStadiumNamer([storedStadiums, rows.map(({ cells }) => cells)]);
  }

  planRow(sourceRow: SourceRow): PlannedRow<CatalogWrite<Stadium>> {
    const { line, cells } = sourceRow;
    const { name, city, address } = cells;
    const { location, problem: locationProblem } = readLocation(cells);
    const row: RowBase = { line, values: { name, city, address, ...location } };
    const problem =
      findShapeProblem(sourceRow) ?? locationProblem ?? findLengthProblem(row.values, MAX_LENGTHS);
    if (problem || !name) return rejectRow(row, problem ?? { key: 'blankCell', field: 'name' });

    const entry = this.stadiums.resolveName(this.getLookupName(cells));
    row.names = [entry];
    const stadium = buildImportedStadium(entry.id ?? '', { name, city, address, location });
    const values = toStadiumValues(stadium);
    const identityProblem =
      findNameProblem(row.names) ??
      this.duplicates.findProblem(line, stadium.id, getNameKey(Object.values(values).join()));
    if (identityProblem) return rejectRow(row, identityProblem);
    return entry.record ? this.planUpdate(row, entry.record, stadium) : planCreation(row, stadium);
  }

  private planUpdate(
    row: RowBase,
    stored: Stadium,
    stadium: Stadium,
  ): PlannedRow<CatalogWrite<Stadium>> {
    const history = this.historyById.get(stored.id);
    const decision = this.context.decisionByLine.get(row.line);
    const knownCities = [stored.city, ...(history?.fieldValues.city ?? [])];
    const isUnclear =
      row.names?.[0]?.resolution === 'known' &&
      Boolean(stored.city && stadium.city) &&
      !knownCities.some((city) => city && getNameKey(city) === getNameKey(stadium.city)) &&
      !isSameSite(stored, stadium);
    const choice: Pick<PlannedRow, 'decisions'> = isUnclear
      ? { decisions: ['overwrite', 'create'] }
      : {};
    if (isUnclear && decision === 'create') {
      return { ...planCreation(row, { ...stadium, id: this.context.createId() }), ...choice };
    }
    if (isUnclear && !decision) {
      return { ...rejectRow(row, { key: 'unclearStadium', text: stored.city }), ...choice };
    }

    const { city, address, location } = toStadiumValues(stadium);
    const merge = mergeFields(
      { id: stored.id, values: toStadiumValues(stored), history },
      { city: city ?? undefined, address: address ?? undefined, location: location ?? undefined },
      decision === 'overwrite',
    );
    const { location: newLocation, ...textPatch } = merge.patch;
    const patch = newLocation ? { ...textPatch, lat: stadium.lat, lng: stadium.lng } : textPatch;
    return { ...planMergedRow(row, merge, { id: stored.id, patch }), ...choice };
  }
}

function planCreation(row: RowBase, record: Stadium): PlannedRow<CatalogWrite<Stadium>> {
  const history = startHistory(record.id, toStadiumValues(record));
  return { ...row, outcome: 'create', write: { record }, history };
}
