import { uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { CatalogRecord } from '../../catalog/types';
import { indexById } from '../../common/lookup';
import { getNameKey } from '../cells/text';
import { groupByKey } from '../group-by-key';
import type {
  ImportName,
  NameAlias,
  NameChoice,
  NameKind,
  NameOption,
  NameResolution,
} from '../types';
import { createSimilarityIndex } from './name-similarity';

/** What one name of the file stands for. All rows with that name share the entry. */
export interface NameEntry<Target extends CatalogRecord = CatalogRecord> {
  kind: NameKind;
  /** The first spelling in the file. */
  name: string;
  resolution: NameResolution;
  /** The id of `record` or of the record to create. Null while the name is unresolved. */
  id: string | null;
  record?: Target;
  /** The records that share an ambiguous name, or the one that the schedule points to. */
  candidates: Target[];
}

export interface NameSettings {
  aliases: readonly NameAlias[];
  choices: readonly NameChoice[];
  createMissing: boolean;
  createId: () => string;
}

interface RecordNaming<Target> {
  /** Names that identify a record unless another record has them as its own name. */
  listOtherNames?: (record: Target) => string[];
  getLabel?: (record: Target) => string;
}

type Resolved<Target extends CatalogRecord> = Omit<NameEntry<Target>, 'kind' | 'name'>;

/** Resolves the names of one kind: by staff's choice, then by name, then by remembered spelling. */
export class NameResolver<Target extends CatalogRecord> {
  readonly recordById: Map<string, Target>;
  private readonly entryByText = new Map<string, NameEntry<Target>>();
  private readonly entryByKey = new Map<string, NameEntry<Target>>();
  private readonly recordsByKey: Map<string, Target[]>;
  private readonly otherNamesByKey: Map<string, { record: Target }[]>;
  private readonly aliasIdByKey: Map<string, string>;
  private readonly chosenIdByKey: Map<string, string | null>;
  private readonly getSimilarityIndex: () => (name: string) => Target[];

  constructor(
    readonly kind: NameKind,
    records: readonly Target[],
    private readonly settings: NameSettings,
    private readonly naming: RecordNaming<Target> = {},
  ) {
    const aliases = settings.aliases.filter((alias) => alias.kind === kind);
    const choices = settings.choices.filter((choice) => choice.kind === kind);
    const otherNames = records.flatMap((record) =>
      (naming.listOtherNames?.(record) ?? []).map((name) => ({ record, name })),
    );
    this.recordById = indexById(records);
    this.recordsByKey = groupByKey(records, ({ name }) => getNameKey(name));
    this.otherNamesByKey = groupByKey(otherNames, ({ name }) => getNameKey(name));
    this.aliasIdByKey = new Map(aliases.map(({ nameKey, recordId }) => [nameKey, recordId]));
    this.chosenIdByKey = new Map(choices.map(({ name, recordId }) => [getNameKey(name), recordId]));
    this.getSimilarityIndex = once(() =>
      createSimilarityIndex(records.filter(({ archived }) => !archived)),
    );
  }

  resolveName(name: string): NameEntry<Target> {
    let entry = this.entryByText.get(name);
    if (entry) return entry;
    const key = getNameKey(name);
    entry = this.entryByKey.get(key) ?? { kind: this.kind, name, ...this.resolveKey(key) };
    this.entryByKey.set(key, entry);
    this.entryByText.set(name, entry);
    return entry;
  }

  /** Whether neither the catalog nor staff have said what `entry` stands for. */
  isUndetermined({ name, resolution }: NameEntry<Target>): boolean {
    if (resolution === 'unknown') return true;
    return resolution === 'create' && !this.chosenIdByKey.has(getNameKey(name));
  }

  /** Suggests `record` for `entry`. With `createMissing`, it is used instead of a new record. */
  proposeRecord(entry: NameEntry<Target>, record: Target): void {
    entry.candidates = [record];
    if (entry.resolution !== 'create') return;
    Object.assign(entry, { resolution: 'inferred', id: record.id, record });
  }

  describeName(name: string, rowCount: number): ImportName {
    const { kind, resolution, record, candidates } = this.resolveName(name);
    const suggestions = uniq([...candidates, ...this.getSimilarityIndex()(name)]);
    return {
      kind,
      name,
      rowCount,
      resolution,
      record: record ? this.toOption(record) : null,
      suggestions: suggestions.map((suggestion) => this.toOption(suggestion)),
    };
  }

  private toOption(record: Target): NameOption {
    return { id: record.id, label: this.naming.getLabel?.(record) ?? record.name };
  }

  private resolveKey(key: string): Resolved<Target> {
    const namesakes =
      this.recordsByKey.get(key) ??
      this.otherNamesByKey.get(key)?.map(({ record }) => record) ??
      [];
    const activeNamesakes = namesakes.filter(({ archived }) => !archived);
    const candidates = uniq(activeNamesakes.length > 0 ? activeNamesakes : namesakes);
    const linkRecord = (resolution: NameResolution, record: Target): Resolved<Target> => ({
      resolution,
      id: record.id,
      record,
      candidates,
    });

    const chosenId = this.chosenIdByKey.get(key);
    const chosenRecord = this.recordById.get(chosenId ?? '');
    if (chosenRecord) return linkRecord('chosen', chosenRecord);
    // This precedes a choice to create, so that a repeated request creates nothing.
    if (candidates.length === 1 && candidates[0]) return linkRecord('known', candidates[0]);
    if (candidates.length > 1) return { resolution: 'ambiguous', id: null, candidates };

    const aliasRecord = this.recordById.get(this.aliasIdByKey.get(key) ?? '');
    if (aliasRecord && chosenId !== null) return linkRecord('remembered', aliasRecord);
    return (chosenId === null || this.settings.createMissing) && this.kind !== 'categories'
      ? { resolution: 'create', id: this.settings.createId(), candidates }
      : { resolution: 'unknown', id: null, candidates };
  }
}
