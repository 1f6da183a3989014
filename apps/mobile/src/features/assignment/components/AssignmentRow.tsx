import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FixtureRow } from '@/shared/components/match/FixtureRow';
import { RoleBadge } from '@/shared/components/match/RoleBadge';
import { Pill } from '@/shared/components/ui/Pill';
import { useAssignmentSelection } from '../hooks/useAssignmentSelection';

/** An accepted match that opens its detail. It is flagged until the referee has seen an edit. */
export function AssignmentRow({ assignment }: { assignment: RefereeAssignment }): ReactNode {
  const { id, match, role } = assignment;
  const { t } = useTranslation();
  const { selectedId, selectItem } = useAssignmentSelection();
  const isChanged = assignment.seenMatchSnapshot !== null && match.status === 'scheduled';
  const roleName = t(`common.roles.${role}`);
  return (
    <FixtureRow
      match={match}
      isSelected={id === selectedId}
      onPress={() => selectItem(id)}
      footerDescription={isChanged ? `${roleName}, ${t('assignment.change.flag')}` : roleName}
      footer={
        <>
          <RoleBadge role={role} />
          {isChanged && (
            <Pill label={t('assignment.change.flag')} tone="yellow" icon="alert-circle-outline" />
          )}
        </>
      }
    />
  );
}
