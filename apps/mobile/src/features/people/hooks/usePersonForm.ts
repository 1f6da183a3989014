import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { DUTIES, type User } from '@centrespot/domain/users/types';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/shared/components/feedback/toast';
import { useRecordForm, type RecordForm } from '@/shared/components/form/useRecordForm';
import { useCloseScreen } from '@/shared/components/layout/useCloseScreen';
import type { PeopleGroup } from '../people-group';

interface PersonValues extends Pick<
  User,
  'role' | 'fullName' | 'email' | 'category' | 'duties' | 'homeLat' | 'homeLng' | 'excludedTeamIds'
> {
  phone: string;
  licenceNo: string;
}

export type PersonControl = Control<PersonValues, unknown, object>;

function getDefaultValues(group: PeopleGroup, user: User | undefined): PersonValues {
  return {
    role: user?.role ?? (group === 'referees' ? 'referee' : 'assigner'),
    fullName: user?.fullName ?? '',
    email: user?.email ?? '',
    phone: user?.phone ?? '',
    licenceNo: user?.licenceNo ?? '',
    category: user?.category ?? null,
    duties: user?.duties ?? [...DUTIES],
    homeLat: user?.homeLat ?? null,
    homeLng: user?.homeLng ?? null,
    excludedTeamIds: user?.excludedTeamIds ?? [],
  };
}

/** Edits `user` or, without one, registers a new member of `group`. Saving closes the screen. */
export function usePersonForm(
  group: PeopleGroup,
  user: User | undefined,
): RecordForm<PersonValues> {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return useRecordForm({
    create: userEndpoints.createUser,
    update: userEndpoints.updateUser,
    recordId: user?.id,
    defaultValues: getDefaultValues(group, user),
    onSaved({ fullName: name, email }) {
      closeScreen();
      showToast(
        user
          ? { title: t('people.saved', { name }) }
          : {
              title: t('people.created', { name }),
              message: t('people.invitation.done', { email }),
            },
      );
    },
  });
}
