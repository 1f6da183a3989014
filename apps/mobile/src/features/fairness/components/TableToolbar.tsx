import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/shared/components/form/SearchField';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Chip } from '@/shared/components/ui/Chip';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { TABLE_VIEWS, type TableLayout } from '../hooks/useTableLayout';

interface TableToolbarProps {
  layout: TableLayout;
  teamCount: number;
  search: string;
  onSearch: (search: string) => void;
}

export function TableToolbar({
  layout,
  teamCount,
  search,
  onSearch,
}: TableToolbarProps): ReactNode {
  const { view, visibleTeams, firstTeamIndex, setView, stepTeams } = layout;
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const endTeamIndex = firstTeamIndex + visibleTeams.length;
  const hasTeamPages = visibleTeams.length > 0 && visibleTeams.length < teamCount;
  const controlClasses = isWideScreen ? 'w-80' : '';
  return (
    <View className={isWideScreen ? 'flex-row items-center justify-between' : 'gap-2'}>
      {!isWideScreen && (
        <View
          role="radiogroup"
          aria-label={t('fairness.viewLabel')}
          className="-my-1 flex-row gap-2"
        >
          {TABLE_VIEWS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`fairness.views.${value}`)}
              isSelected={value === view}
              onPress={() => setView(value)}
            />
          ))}
        </View>
      )}
      <View className={controlClasses}>
        <SearchField label={t('fairness.search')} value={search} onChange={onSearch} />
      </View>
      {hasTeamPages && (
        <View className={controlClasses}>
          <PeriodStepper
            title={t('fairness.teamPage', {
              first: firstTeamIndex + 1,
              last: endTeamIndex,
              total: teamCount,
            })}
            caption={t('fairness.teamPageCaption')}
            previousLabel={t('fairness.previousTeams')}
            nextLabel={t('fairness.nextTeams')}
            hasPrevious={firstTeamIndex > 0}
            hasNext={endTeamIndex < teamCount}
            onStep={stepTeams}
          />
        </View>
      )}
    </View>
  );
}
