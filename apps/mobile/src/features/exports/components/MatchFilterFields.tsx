import { PERIOD_PRESETS } from '@centrespot/domain/exports/period';
import { MATCH_STATUSES } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { SelectField } from '@/shared/components/form/SelectField';
import { TextField } from '@/shared/components/form/TextField';
import { TwoColumns } from '@/shared/components/layout/TwoColumns';
import type { ExportForm } from '../hooks/useExportForm';
import { PeriodFields } from './PeriodFields';

const PAST_PRESETS = PERIOD_PRESETS.filter((preset) => preset !== 'nextSevenDays');

interface MatchFilterFieldsProps {
  form: ExportForm;
  /** Counts of completed matches take a past period and a competition, and no other filter. */
  isMatchCounts: boolean;
}

export function MatchFilterFields({ form, isMatchCounts }: MatchFilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const competitions = useCatalogOptions('competitions', { includesArchived: true });
  const teams = useCatalogOptions('teams', { includesArchived: true });
  const stadiums = useCatalogOptions('stadiums', { includesArchived: true });
  const statuses = MATCH_STATUSES.map((value) => ({ value, label: t(`common.statuses.${value}`) }));
  const selectProps = { control: form.control, noneLabel: t('exporting.filters.all') };

  return (
    <>
      <PeriodFields form={form} presets={isMatchCounts ? PAST_PRESETS : PERIOD_PRESETS} />
      <SelectField
        {...selectProps}
        name="competitionId"
        label={t('importing.fields.competition')}
        options={competitions}
      />
      {!isMatchCounts && (
        <>
          <TwoColumns
            first={
              <TextField
                control={form.control}
                name="round"
                label={t('importing.fields.round')}
                placeholder={t('exporting.filters.roundExample')}
              />
            }
            second={
              <SelectField
                {...selectProps}
                name="status"
                label={t('importing.fields.status')}
                options={statuses}
              />
            }
          />
          <TwoColumns
            first={
              <SelectField
                {...selectProps}
                name="teamId"
                label={t('exporting.filters.team')}
                options={teams}
              />
            }
            second={
              <SelectField
                {...selectProps}
                name="stadiumId"
                label={t('importing.fields.stadium')}
                options={stadiums}
              />
            }
          />
        </>
      )}
    </>
  );
}
