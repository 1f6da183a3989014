import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { UserQuery } from '@centrespot/domain/users/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/shared/api/useApiPages';
import { PersonCard } from '@/shared/components/cards/PersonCard';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { useDebouncedValue } from '@/shared/components/form/useDebouncedValue';
import { PagedList } from '@/shared/components/layout/PagedList';
import { usePersonSelection } from '../hooks/usePersonSelection';
import type { PeopleGroup } from '../people-group';
import { PeopleFilters, type PeopleFilter } from './PeopleFilters';
import { PersonBadges } from './PersonBadges';

const EMPTY_FILTER: PeopleFilter = { search: '' };

/** A searchable, paged list. `header` scrolls with the rows. */
export function PeopleList({
  group,
  header,
}: {
  group: PeopleGroup;
  header?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { selectedId, selectItem } = usePersonSelection(group);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const search = useDebouncedValue(filter.search.trim());
  const userQuery: UserQuery = {
    role: group === 'referees' ? 'referee' : 'staff',
    search: search || undefined,
    category: filter.category,
    active: filter.status && filter.status === 'active',
  };
  const query = useApiPages(
    userEndpoints.listUsers,
    { query: userQuery },
    { topics: ['users'], keepsPreviousData: true },
  );

  return (
    <>
      <PeopleFilters group={group} filter={filter} onChange={setFilter} />
      <PagedList
        filterKey={JSON.stringify(userQuery)}
        query={query}
        header={header}
        renderItem={(user) => (
          <PersonCard
            name={user.fullName}
            subtitle={user.anonymisedAt === null ? user.email : t('people.anonymisation.subtitle')}
            badges={<PersonBadges user={user} />}
            tone={user.active ? 'lime' : 'grey'}
            isSelected={user.id === selectedId}
            onPress={() => selectItem(user.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('people.noResultsTitle')}
            message={t('people.noResultsMessage')}
            action={{ label: t('people.filters.clear'), onPress: () => setFilter(EMPTY_FILTER) }}
          />
        }
      />
    </>
  );
}
