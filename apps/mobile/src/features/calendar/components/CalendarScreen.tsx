import { CALENDAR_VIEWS, type CalendarView } from '@centrespot/domain/calendar/period';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBell } from '@/features/alerts/components/AlertBell';
import { AssignmentSplitView } from '@/features/assignment/components/AssignmentSplitView';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { UnderlineTabs } from '@/shared/components/ui/UnderlineTabs';
import { PeriodView } from './PeriodView';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<CalendarView>('month');
  return (
    <AssignmentSplitView>
      <Screen header={<HomeHeader title={t('navigation.tabs.calendar')} actions={<AlertBell />} />}>
        <UnderlineTabs
          tabs={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <ScrollArea width="wide">
          <PeriodView view={view} />
        </ScrollArea>
      </Screen>
    </AssignmentSplitView>
  );
}
