import type { Timestamp } from '../common/time';
import type { NameSettings } from './names/name-resolver';
import type { ImportHistory, RowDecision } from './types';

/** What every planner needs besides the rows and the stored records. */
export interface PlanContext extends NameSettings {
  now: Timestamp;
  decisionByLine: ReadonlyMap<number, RowDecision>;
}

export type HistoryIndex = ReadonlyMap<string, ImportHistory>;
