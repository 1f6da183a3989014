import type { Fairness, LoadSpread } from '@centrespot/domain/fairness/types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { useRefreshControl } from '@/shared/components/layout/useRefreshControl';
import { listRefereeRows } from '../fairness-rows';
import { useTableLayout } from '../hooks/useTableLayout';
import { RefereeLoadSheet } from './RefereeLoadSheet';
import { RefereeRow } from './RefereeRow';
import { SpreadSummary } from './SpreadSummary';
import { TableHeader } from './TableHeader';
import { TableToolbar } from './TableToolbar';

interface FairnessTableProps {
  fairness: Fairness;
  /** Shown while the URL names no role group that the competition has. */
  defaultSpread: LoadSpread;
}

/** A row per referee, with the load in one role group and the heat map of teams. */
export function FairnessTable({ fairness, defaultSpread }: FairnessTableProps): ReactNode {
  const { referees, teams, spreads } = fairness;
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ roleGroup?: string }>();
  const refreshControl = useRefreshControl();
  const layout = useTableLayout(teams);
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const spread = spreads.find(({ roleGroup }) => roleGroup === params.roleGroup) ?? defaultSpread;
  const rows = listRefereeRows(referees, spread.roleGroup, search);
  const selectedReferee = referees.find(({ id }) => id === selectedId);
  const columns = { showsLoad: layout.showsLoad, visibleTeams: layout.visibleTeams };

  return (
    <View className="flex-1" onLayout={layout.measureTable}>
      <SectionList
        sections={[{ data: rows }]}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2">
            <SpreadSummary spreads={spreads} spread={spread} />
            <TableToolbar
              layout={layout}
              teamCount={teams.length}
              search={search}
              onSearch={setSearch}
            />
          </View>
        }
        renderSectionHeader={() => <TableHeader refereeCount={rows.length} {...columns} />}
        renderItem={({ item }) => (
          <RefereeRow
            referee={item}
            spread={spread}
            teams={teams}
            onSelect={setSelectedId}
            {...columns}
          />
        )}
        ListFooterComponent={
          <View className="pb-6">
            {rows.length === 0 && (
              <EmptyState
                icon="search-outline"
                title={t('fairness.noResults.title')}
                message={t('fairness.noResults.message')}
              />
            )}
          </View>
        }
      />
      {selectedReferee && (
        <RefereeLoadSheet
          referee={selectedReferee}
          teams={teams}
          roleGroup={spread.roleGroup}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}
