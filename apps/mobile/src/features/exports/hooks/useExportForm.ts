import { validateInput } from '@centrespot/domain/common/validation';
import { exportEndpoints } from '@centrespot/domain/exports/endpoints';
import { toDayRange, toKickoffBounds, type DayRange } from '@centrespot/domain/exports/period';
import {
  appointmentSheetQuerySchema,
  exportFormSchema,
  type ExportFormOutput,
} from '@centrespot/domain/exports/schemas';
import type { TableFormat } from '@centrespot/domain/exports/types';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/providers/runtime-context';
import type { ApiClient } from '@/shared/api/api-client';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/shared/api/useFileDownload';
import { showToast } from '@/shared/components/feedback/toast';
import { useSchemaForm, type SchemaForm } from '@/shared/components/form/useSchemaForm';
import type { DeviceFile } from '@/shared/services';
import { useSnapshot } from '@/shared/sync/useSnapshot';

export const EXPORT_KINDS = ['appointments', 'sheet', 'referees', 'matchCounts'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

interface ExportValues
  extends
    DayRange,
    Record<'competitionId' | 'teamId' | 'stadiumId' | 'status' | 'category', string | null> {
  round: string;
  accounts: 'active' | 'all';
  format: TableFormat;
}

export type ExportForm = SchemaForm<ExportValues, ExportFormOutput>;

function downloadExport(
  api: ApiClient,
  kind: ExportKind,
  values: ExportFormOutput,
  timeZone: string,
): Promise<DeviceFile> {
  const { format } = values;
  const options = { timeoutMs: FILE_TRANSFER_TIMEOUT_MS };
  const scope = {
    ...toKickoffBounds(values, timeZone),
    competitionId: values.competitionId ?? undefined,
  };
  const filter = {
    ...scope,
    round: values.round ?? undefined,
    teamId: values.teamId ?? undefined,
    stadiumId: values.stadiumId ?? undefined,
    status: values.status ?? undefined,
  };
  switch (kind) {
    case 'appointments':
      return api.downloadFile(
        exportEndpoints.exportAppointments,
        { query: { ...filter, format } },
        options,
      );
    case 'sheet':
      return api.downloadFile(exportEndpoints.exportAppointmentSheet, { query: filter }, options);
    case 'matchCounts':
      return api.downloadFile(
        exportEndpoints.exportMatchCounts,
        { query: { ...scope, format } },
        options,
      );
    case 'referees': {
      const active = values.accounts === 'active' ? true : undefined;
      const query = { active, category: values.category ?? undefined, format };
      return api.downloadFile(exportEndpoints.exportReferees, { query }, options);
    }
  }
}

/** One form serves all exports, so that a period survives a change of export. A link can preset it. */
export function useExportForm(kind: ExportKind): {
  form: ExportForm;
  download: UseMutationResult<void, Error, ExportFormOutput>;
} {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { timeZone } = useSnapshot().association;
  const linkedFilter = validateInput(appointmentSheetQuerySchema, useLocalSearchParams());
  const preset = linkedFilter.isValid ? linkedFilter.value : {};

  const form = useSchemaForm<ExportValues, ExportFormOutput>(exportFormSchema, {
    ...toDayRange(preset, timeZone),
    competitionId: preset.competitionId ?? null,
    teamId: preset.teamId ?? null,
    stadiumId: preset.stadiumId ?? null,
    status: preset.status ?? null,
    round: preset.round ?? '',
    category: null,
    accounts: 'active',
    format: 'xlsx',
  });
  const download = useMutation({
    async mutationFn(values: ExportFormOutput) {
      const file = await downloadExport(api, kind, values, timeZone);
      await services.saveFile(file);
      showToast({ title: t('exporting.screen.done'), message: file.name });
    },
  });
  return { form, download };
}
