import { groupBy } from 'es-toolkit/array';
import type { AttentionQuery } from './endpoints';
import type { AttentionProblem } from './problems';
import { ATTENTION_KINDS, type AttentionList } from './types';

const DEFAULT_LIMIT_PER_KIND = 10;

/** Undated problems come last and keep their order. */
function compareProblems(first: AttentionProblem, second: AttentionProblem): number {
  if (first.dueAt === null || second.dueAt === null) {
    return Number(first.dueAt === null) - Number(second.dueAt === null);
  }
  if (first.dueAt !== second.dueAt) return first.dueAt < second.dueAt ? -1 : 1;
  const kindOrder = ATTENTION_KINDS.indexOf(first.kind) - ATTENTION_KINDS.indexOf(second.kind);
  return kindOrder || (first.id < second.id ? -1 : 1);
}

export function countProblems(problems: readonly AttentionProblem[]): AttentionList['counts'] {
  const problemsByKind = groupBy(problems, ({ kind }) => kind);
  const entries = ATTENTION_KINDS.map((kind) => [kind, problemsByKind[kind]?.length ?? 0]);
  return Object.fromEntries(entries) as AttentionList['counts'];
}

/** Returns the soonest `limit` problems of each requested kind, soonest first. */
export function selectProblems(
  problems: readonly AttentionProblem[],
  { kind, limit = DEFAULT_LIMIT_PER_KIND }: AttentionQuery,
): AttentionProblem[] {
  const kinds = kind === undefined ? ATTENTION_KINDS : [kind];
  return kinds
    .flatMap((listedKind) =>
      problems
        .filter((problem) => problem.kind === listedKind)
        .sort(compareProblems)
        .slice(0, limit),
    )
    .sort(compareProblems);
}
