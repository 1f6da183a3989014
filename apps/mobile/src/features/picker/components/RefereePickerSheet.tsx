import type { CrewRole } from '@centrespot/domain/assignments/types';
import { candidateEndpoints } from '@centrespot/domain/candidates/endpoints';
import type { Candidate } from '@centrespot/domain/candidates/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/shared/api/useApiPages';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { SearchField } from '@/shared/components/form/SearchField';
import { useDebouncedValue } from '@/shared/components/form/useDebouncedValue';
import { Sheet } from '@/shared/components/layout/Sheet';
import { ShowMoreButton } from '@/shared/components/layout/ShowMoreButton';
import type { ButtonProps } from '@/shared/components/ui/Button';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { getCandidateStatus, type UnsavedPicks } from '../candidate-status';
import { CandidateRow } from './CandidateRow';

const PAGE_SIZE = 20;

interface RefereePickerSheetProps {
  match: MatchView;
  role: CrewRole;
  /** A referee who is picked for another role can be picked again; the caller moves them. */
  picks?: UnsavedPicks;
  /** Lets members of the saved crew be picked, as officials may have swapped roles on the day. */
  isCorrection?: boolean;
  /** The sheet stays open until the caller unmounts it. */
  onPick: (candidate: Candidate) => void;
  onClose: () => void;
  /** For a caller that saves in `onPick`: the pick being saved, and why the last one failed. */
  savingRefereeId?: string | null;
  error?: Error | null;
  action?: ButtonProps;
  /** Shown above the candidates, except during a search. */
  children?: ReactNode;
}

export function RefereePickerSheet(props: RefereePickerSheetProps): ReactNode {
  const { match, role, picks = {}, isCorrection = false, savingRefereeId, onPick } = props;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useApiPages(
    candidateEndpoints.listCandidates,
    { params: { id: match.id }, query: { role, search, limit: PAGE_SIZE } },
    { topics: ['matches', 'drafts', 'users', 'availability', 'catalog'], keepsPreviousData: true },
  );
  const isSaving = savingRefereeId !== undefined;

  function openRefereeForm(): void {
    props.onClose();
    router.push('/referees/new');
  }

  function renderEmptyState(): ReactNode {
    const key = search === undefined ? 'noReferees' : 'noResults';
    return (
      <EmptyState
        icon="people-outline"
        title={t(`picker.${key}.title`)}
        message={t(`picker.${key}.message`)}
        action={{ label: t('people.referees.add'), onPress: openRefereeForm }}
      />
    );
  }

  function renderCandidate(candidate: Candidate): ReactNode {
    const status = getCandidateStatus(candidate, role, picks);
    return (
      <CandidateRow
        key={candidate.id}
        candidate={candidate}
        status={status}
        match={match}
        role={role}
        isDisabled={status.kind === 'appointed' && !isCorrection}
        isSaving={candidate.id === savingRefereeId}
        onPress={() => !isSaving && onPick(candidate)}
      />
    );
  }

  return (
    <Sheet
      title={t(`common.roles.${role}`)}
      subtitle={t('picker.subtitle', {
        fixture: formatFixture(match, t),
        kickoff: formatDate(match.kickoffAt, 'shortDateTime'),
      })}
      searchField={
        <SearchField label={t('picker.search')} value={searchText} onChange={setSearchText} />
      }
      isBusy={isSaving}
      action={props.action}
      error={props.error}
      onClose={props.onClose}
    >
      {search === undefined && props.children}
      <QueryFrame query={query}>
        {(candidates) =>
          candidates.length === 0 ? (
            renderEmptyState()
          ) : (
            <View className="gap-2">{candidates.map(renderCandidate)}</View>
          )
        }
      </QueryFrame>
      <ShowMoreButton query={query} />
    </Sheet>
  );
}
