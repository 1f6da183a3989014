import type { Match } from '@centrespot/domain/matches/types';
import { formatList } from '@centrespot/domain/messages/list-format';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { listEditedFields, type MatchForm } from '../match-form';
import { MatchChangeList } from './MatchChangeList';

interface EditConflictSheetProps extends Pick<MatchForm, 'control'> {
  baseMatch: Match;
  match: Match;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what changed between `baseMatch`, on which the form is based, and the current `match`. */
export function EditConflictSheet({
  baseMatch,
  match,
  control,
  onConfirm,
  onClose,
}: EditConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control });
  const overlappingLabels = listEditedFields(baseMatch, match)
    .filter((field) => dirtyFields[field])
    .map((field) => t(`matches.form.fields.${field}`));
  return (
    <Sheet
      title={t('matches.conflict.title')}
      subtitle={t('matches.conflict.message')}
      icon="people-outline"
      tone="yellow"
      onClose={onClose}
      cancelLabel={t('common.actions.close')}
      action={{ label: t('matches.conflict.confirm'), onPress: onConfirm }}
    >
      {overlappingLabels.length > 0 && (
        <Banner
          title={t('matches.conflict.overlapTitle', { fields: formatList(overlappingLabels, t) })}
          message={t('matches.conflict.overlapMessage')}
        />
      )}
      {match.status !== baseMatch.status && (
        <Text weight="semibold">
          {t('matches.conflict.statusChanged', { status: t(`common.statuses.${match.status}`) })}
        </Text>
      )}
      <MatchChangeList previous={baseMatch} current={match} />
    </Sheet>
  );
}
