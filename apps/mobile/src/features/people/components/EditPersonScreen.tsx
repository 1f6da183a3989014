import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../hooks/useUser';
import { getPeopleGroup, type PeopleGroup } from '../people-group';
import { PendingPersonScreen } from './PendingPersonScreen';
import { PersonFormScreen } from './PersonFormScreen';

export function EditPersonScreen({
  group,
  userId,
}: {
  group: PeopleGroup;
  userId: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = useUser(userId);
  if (!query.data) return <PendingPersonScreen title={t(`people.${group}.edit`)} query={query} />;
  return <PersonFormScreen group={getPeopleGroup(query.data)} user={query.data} />;
}
