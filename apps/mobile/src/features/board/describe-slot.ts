import { getSlotId } from '@centrespot/domain/board/keys';
import type { BoardMatch, BoardSlot, ReviewedDraft } from '@centrespot/domain/board/types';
import type { FormatDate } from '@centrespot/domain/messages/date-format';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import type { Translate } from '@centrespot/domain/messages/translator';
import { describeProblem } from '@/features/picker/describe-problem';
import type { IconName } from '@/shared/components/ui/Icon';
import { STATUS_TONES, type Tone } from '@/shared/styles/theme';
import { isSlotHeld } from './board-filter';
import { describeUnfilledSlot, type UnfilledSlotsById } from './unfilled-slots';

interface SlotContent {
  /** The referee's name, or what an empty slot says in its place. */
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

export interface SlotDescription extends SlotContent {
  hasReferee: boolean;
  accessibleName: string;
}

interface SlotContext {
  match: BoardMatch;
  unfilledSlotsById: UnfilledSlotsById;
  t: Translate;
  formatDate: FormatDate;
}

function describeDraft(draft: ReviewedDraft, { match, t, formatDate }: SlotContext): SlotContent {
  const { fullName: title, blocker, reason } = draft;
  const [problem] = draft.problems;
  const formatDetail = (detail: string): string => t('board.slot.draftWithDetail', { detail });
  if (blocker) {
    const detail = formatDetail(t(`board.blockers.${blocker}`));
    return { title, detail, icon: 'alert-circle-outline', tone: 'red' };
  }
  if (problem) {
    const teamNames = { home: match.homeTeam.name, away: match.awayTeam.name };
    const detail = formatDetail(describeProblem(problem, t, formatDate, teamNames));
    return { title, detail, icon: 'warning-outline', tone: 'yellow' };
  }
  const detail = reason
    ? formatDetail(t(`proposal.highlights.${reason.highlight}`))
    : t('board.slot.draft');
  return { title, detail, icon: 'create-outline', tone: 'cyan' };
}

function describeVacancy(slot: BoardSlot, context: SlotContext): SlotContent {
  const { role, assignment, isOpen } = slot;
  const { match, unfilledSlotsById, t } = context;
  const title = t(isOpen ? 'board.slot.empty' : 'common.statuses.unfilled');
  const icon = 'close-circle-outline';
  const unfilledSlot = unfilledSlotsById.get(getSlotId({ matchId: match.id, role }));
  if (isOpen && unfilledSlot) {
    return { title, icon, detail: describeUnfilledSlot(unfilledSlot, t), tone: 'yellow' };
  }
  if (!assignment) return { title, icon, detail: '', tone: 'grey' };
  const status = t(`common.statuses.${assignment.status}`);
  const detail = t('board.slot.ended', { status, name: assignment.fullName });
  return { title, icon, detail, tone: STATUS_TONES[assignment.status] };
}

function describeContent(slot: BoardSlot, context: SlotContext): SlotContent {
  const { draft, assignment } = slot;
  if (draft) return describeDraft(draft, context);
  if (!assignment || !isSlotHeld(slot)) return describeVacancy(slot, context);
  return {
    title: assignment.fullName,
    detail: context.t(`common.statuses.${assignment.status}`),
    icon: assignment.status === 'accepted' ? 'checkmark-circle-outline' : 'time-outline',
    tone: STATUS_TONES[assignment.status],
  };
}

export function describeSlot(slot: BoardSlot, context: SlotContext): SlotDescription {
  const { match, t } = context;
  const content = describeContent(slot, context);
  const accessibleName = t('board.slot.name', {
    role: t(`common.roles.${slot.role}`),
    fixture: formatFixture(match, t),
    title: content.title,
    detail: content.detail,
  });
  return { ...content, hasReferee: slot.draft !== null || isSlotHeld(slot), accessibleName };
}
