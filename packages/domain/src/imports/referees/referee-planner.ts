import type { CatalogRecord } from '../../catalog/types';
import { foldCase } from '../../common/text';
import { validateInput } from '../../common/validation';
import { updateUserSchema } from '../../users/schemas';
import { CATEGORIES, DUTIES, type User, type UserRecord } from '../../users/types';
import { buildUserRecord } from '../../users/user-record';
import { cleanCell, isShortenedNumber, normalizeWholeNumber } from '../cells/text';
import type { ColumnMapping } from '../fields';
import { mergeFields, planMergedRow, startHistory, type FieldValues } from '../merge-fields';
import type { NameResolver } from '../names/name-resolver';
import type { HistoryIndex, PlanContext } from '../plan-context';
import {
  DuplicateDetector,
  findNameProblem,
  findShapeProblem,
  rejectRow,
  type PlannedRow,
  type RowBase,
  type RowMessage,
} from '../planned-row';
import type { SourceRow } from '../table/source-table';
import { createCategoryResolver, hasPartialName, parseDuties, readFullName } from './referee-cells';

export type RefereeWrite = { record: UserRecord } | { user: UserRecord; patch: Partial<User> };

const CONTACT_FIELDS = ['fullName', 'email', 'phone', 'licenceNo'] as const;
const REFEREE_FIELDS = [...CONTACT_FIELDS, 'category', 'duties'] as const;
type RefereeField = (typeof REFEREE_FIELDS)[number];
type RefereeInput = { [Field in RefereeField]?: NonNullable<User[Field]> };

const contactSchema = updateUserSchema.pick(CONTACT_FIELDS);

function joinDuties(duties: User['duties']): string {
  return DUTIES.filter((duty) => duties.includes(duty)).join();
}

function toRefereeValues(user: User): FieldValues<RefereeField> {
  const { email, phone, licenceNo, category } = user;
  const fullName = cleanCell(user.fullName);
  return { fullName, email, phone, licenceNo, category, duties: joinDuties(user.duties) };
}

function getLicenceKey(licenceNo: string): string {
  return foldCase(cleanCell(licenceNo));
}

/** A spreadsheet drops the leading zeros of a number. */
function isSameLicence(first: string, second: string): boolean {
  return getLicenceKey(first).replace(/^0+/, '') === getLicenceKey(second).replace(/^0+/, '');
}

/** Plans the rows of a referee list, in file order. */
export class RefereePlanner {
  readonly categories: NameResolver<CatalogRecord>;
  private readonly userByLicenceKey = new Map<string, UserRecord>();
  private readonly userByEmail = new Map<string, UserRecord>();
  private readonly duplicates = new DuplicateDetector();

  /** `country` is the one whose national phone number format is accepted. */
  constructor(
    users: readonly UserRecord[],
    private readonly historyById: HistoryIndex,
    private readonly context: PlanContext,
    private readonly country: string,
  ) {
    this.categories = createCategoryResolver(context);
    for (const user of users) {
      this.userByEmail.set(user.email, user);
      if (user.licenceNo) this.userByLicenceKey.set(getLicenceKey(user.licenceNo), user);
    }
  }

  planRow(sourceRow: SourceRow, columns: ColumnMapping): PlannedRow<RefereeWrite> {
    const { row, input, problem } = this.readRow(sourceRow);
    if (problem) return rejectRow(row, problem);

    const licenceKey = input.licenceNo && getLicenceKey(input.licenceNo);
    const emailOwner = this.userByEmail.get(input.email ?? '');
    const user = this.userByLicenceKey.get(licenceKey ?? '') ?? emailOwner;
    if (user && user.role !== 'referee') return rejectRow(row, { key: 'staffAccount' });
    const hasOtherLicence =
      input.licenceNo && user?.licenceNo && !isSameLicence(input.licenceNo, user.licenceNo);
    if (emailOwner && (emailOwner !== user || hasOtherLicence)) {
      return rejectRow(row, { key: 'emailTaken', text: emailOwner.fullName });
    }

    const content = JSON.stringify(input);
    for (const [keyName, key] of Object.entries({ licenceKey, email: input.email, id: user?.id })) {
      const duplicate = key && this.duplicates.findProblem(row.line, `${keyName}:${key}`, content);
      if (duplicate) return rejectRow(row, duplicate);
    }
    if (!user) return this.planCreation(row, input);
    const fullName = hasPartialName(sourceRow.cells, columns) ? undefined : input.fullName;
    return this.planUpdate(row, user, { ...input, fullName });
  }

  private readRow(source: SourceRow): { row: RowBase; input: RefereeInput; problem?: RowMessage } {
    const { line, cells } = source;
    const contact = {
      fullName: readFullName(cells),
      email: cells.email?.replace(/^mailto:|^.*<|>$/gi, ''),
      phone: cells.phone && normalizeWholeNumber(cells.phone),
      licenceNo: cells.licenceNo && normalizeWholeNumber(cells.licenceNo),
    };
    const names = cells.category
      ? [this.categories.resolveName(normalizeWholeNumber(cells.category))]
      : [];
    const row: RowBase = { line, values: contact, names };
    const shapeProblem = findShapeProblem(source);
    if (shapeProblem) return { row, input: {}, problem: shapeProblem };
    const text = [contact.licenceNo, contact.phone].find(isShortenedNumber);
    if (text) return { row, input: {}, problem: { key: 'shortenedNumber', text } };

    const result = validateInput(contactSchema, contact, { country: this.country });
    if (!result.isValid) {
      const field = CONTACT_FIELDS.find((name) => name in result.fields) ?? 'fullName';
      const details = { field, text: contact[field], fieldErrors: result.fields };
      return { row, input: {}, problem: { key: 'invalidCell', ...details } };
    }

    const category = CATEGORIES.find((id) => id === names[0]?.id);
    const duties = cells.duties === undefined ? undefined : parseDuties(cells.duties);
    const input = { ...result.value, licenceNo: contact.licenceNo, category, duties };
    return {
      row: { ...row, values: { ...input, duties: duties && joinDuties(duties) } },
      input,
      problem:
        duties?.length === 0 ? { key: 'unknownDuty', text: cells.duties } : findNameProblem(names),
    };
  }

  private planCreation(row: RowBase, input: RefereeInput): PlannedRow<RefereeWrite> {
    const { fullName, email, phone } = input;
    if (!fullName) return rejectRow(row, { key: 'blankCell', field: 'fullName' });
    if (!email) return rejectRow(row, { key: 'blankCell', field: 'email' });
    if (!phone) return rejectRow(row, { key: 'blankCell', field: 'phone' });
    const record = buildUserRecord(
      { ...input, id: this.context.createId(), role: 'referee', fullName, email },
      this.context.now,
    );
    const history = startHistory(record.id, toRefereeValues(record));
    return { ...row, outcome: 'create', write: { record }, history };
  }

  private planUpdate(
    row: RowBase,
    user: UserRecord,
    input: RefereeInput,
  ): PlannedRow<RefereeWrite> {
    const merge = mergeFields(
      { id: user.id, values: toRefereeValues(user), history: this.historyById.get(user.id) },
      {
        ...input,
        licenceNo: user.licenceNo ? undefined : input.licenceNo,
        duties: input.duties && joinDuties(input.duties),
      },
      this.context.decisionByLine.get(row.line) === 'overwrite',
    );
    const fields = REFEREE_FIELDS.filter((field) => field in merge.patch);
    const patch = Object.fromEntries(fields.map((field) => [field, input[field]]));
    const plannedRow = planMergedRow(row, merge, { user, patch });
    return user.active ? plannedRow : { ...plannedRow, notes: [{ key: 'inactiveReferee' }] };
  }
}
