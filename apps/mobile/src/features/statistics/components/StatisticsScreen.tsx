import { toTimestamp } from '@centrespot/domain/common/time';
import { computeStatistics } from '@centrespot/domain/statistics/statistics';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBell } from '@/features/alerts/components/AlertBell';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { TwoColumns } from '@/shared/components/layout/TwoColumns';
import { useAssignments } from '@/shared/sync/useAssignments';
import { useServerNow } from '@/shared/sync/useServerNow';
import { AcceptanceCard } from './AcceptanceCard';
import { MonthlyChart } from './MonthlyChart';
import { RoleTotals } from './RoleTotals';
import { TopStadiums } from './TopStadiums';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const assignments = useAssignments();
  // Rounded, so that the statistics are not computed again at every tick and sync.
  const monthStart = toTimestamp(startOfMonth(useServerNow()));
  const statistics = useMemo(
    () => computeStatistics(assignments, monthStart),
    [assignments, monthStart],
  );
  return (
    <Screen header={<HomeHeader title={t('navigation.tabs.statistics')} actions={<AlertBell />} />}>
      <ScrollArea width="wide">
        <TwoColumns
          first={
            <>
              <RoleTotals
                matchCount={statistics.matchCount}
                matchCountByRole={statistics.matchCountByRole}
              />
              <AcceptanceCard answers={statistics.answers} />
            </>
          }
          second={
            <>
              <MonthlyChart months={statistics.months} />
              <TopStadiums topStadiums={statistics.topStadiums} />
            </>
          }
        />
      </ScrollArea>
    </Screen>
  );
}
