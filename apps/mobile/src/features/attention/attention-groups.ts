import type { AttentionKind, AttentionList } from '@centrespot/domain/attention/types';
import type { Catalog } from '@centrespot/domain/messages/en';
import { sumBy } from 'es-toolkit/math';
import type { IconName } from '@/shared/components/ui/Icon';
import type { Tone } from '@/shared/styles/theme';

/** The kinds of item that share one sort of fix, and one tile. */
export interface AttentionGroup {
  name: keyof Catalog['attention']['groups'];
  icon: IconName;
  tone: Tone;
  kinds: readonly AttentionKind[];
}

export const ATTENTION_GROUPS: readonly AttentionGroup[] = [
  {
    name: 'toFill',
    icon: 'person-add-outline',
    tone: 'red',
    kinds: ['release_requested', 'inactive_referee', 'declined', 'expired', 'unfilled'],
  },
  {
    name: 'toChase',
    icon: 'call-outline',
    tone: 'yellow',
    kinds: ['mail_delayed', 'mail_failed', 'deadline_near', 'unseen_change'],
  },
  {
    name: 'toUpdate',
    icon: 'create-outline',
    tone: 'cyan',
    kinds: ['postponed', 'stadium_without_location'],
  },
];

export function countItems({ counts }: AttentionList, kinds: readonly AttentionKind[]): number {
  return sumBy(kinds, (kind) => counts[kind]);
}
