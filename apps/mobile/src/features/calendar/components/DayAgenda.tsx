import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentRow } from '@/features/assignment/components/AssignmentRow';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import type { CalendarDay } from '../calendar-days';

export function DayAgenda({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <>
      <SectionHeading title={upperFirst(formatDate(day.date, 'longDate'))} />
      {day.events.length === 0 && (
        <Text size="secondary" tone="grey">
          {t('calendar.emptyDay')}
        </Text>
      )}
      {/* Rows are keyed by index, so that a change of day updates them without remounting. */}
      {day.events.map((assignment, index) => (
        <AssignmentRow key={index} assignment={assignment} />
      ))}
    </>
  );
}
