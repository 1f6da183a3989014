import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import type { ImportKind } from '@centrespot/domain/imports/fields';
import type { ImportOptions, ImportReport } from '@centrespot/domain/imports/types';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import type { ApiClient } from '@/shared/api/api-client';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/shared/api/useFileDownload';

/** A picked file that the server could read. */
export interface ImportSource {
  id: string;
  kind: ImportKind;
  fileName: string;
  base64: string;
  firstReport: ImportReport;
}

export interface ImportDraft {
  source: ImportSource;
  options: ImportOptions;
  updateOptions: (patch: ImportOptions) => void;
  /** Holds the previous report while that of changed options loads. */
  preview: UseQueryResult<ImportReport>;
  /** Takes the options that do not affect the preview. */
  save: UseMutationResult<ImportReport, Error, Pick<ImportOptions, 'skipErrors' | 'invite'>>;
}

const PREVIEW_KEY = 'import-preview';
/** Staff review every new name before anything is saved. */
export const INITIAL_OPTIONS: ImportOptions = { dryRun: true, createMissing: true };

export function sendImport(
  api: ApiClient,
  { kind, base64 }: Pick<ImportSource, 'kind' | 'base64'>,
  options: ImportOptions,
): Promise<ImportReport> {
  const body = { ...options, kind, file: base64 };
  return api.call(
    importEndpoints.importEncodedFile,
    { body },
    { timeoutMs: FILE_TRANSFER_TIMEOUT_MS },
  );
}

/** Holds staff's choices for one file. The server keeps nothing between the previews. */
export function useImportDraft(source: ImportSource): ImportDraft {
  const { api, queryClient } = useRuntime();
  const [options, setOptions] = useState(INITIAL_OPTIONS);

  const save: ImportDraft['save'] = useMutation({
    mutationFn: (saveOptions) =>
      sendImport(api, source, { ...options, ...saveOptions, dryRun: false }),
    // A refused save means that the data has changed since the preview, which is loaded again.
    onSuccess: ({ saved }) =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !saved || queryKey[0] !== PREVIEW_KEY,
      }),
  });
  const preview = useQuery({
    queryKey: [PREVIEW_KEY, source.id, options],
    queryFn: () => sendImport(api, source, options),
    initialData: options === INITIAL_OPTIONS ? source.firstReport : undefined,
    placeholderData: keepPreviousData,
    enabled: !save.data?.saved,
    staleTime: Infinity,
    // A report can hold 50,000 rows, which are too many to keep or to compare.
    gcTime: 0,
    structuralSharing: false,
  });

  function updateOptions(patch: ImportOptions): void {
    setOptions((currentOptions) => ({ ...currentOptions, ...patch }));
  }
  return { source, options, updateOptions, preview, save };
}
