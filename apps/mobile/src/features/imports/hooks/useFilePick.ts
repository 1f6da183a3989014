import type { ImportKind } from '@centrespot/domain/imports/fields';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@centrespot/domain/imports/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/providers/runtime-context';
import { getErrorMessage } from '@/shared/api/errors';
import { createRandomId } from '@/shared/random-id';
import { INITIAL_OPTIONS, sendImport, type ImportSource } from './useImportDraft';

interface FilePick {
  pickFile: () => Promise<void>;
  /** The name of the file that the server is reading. */
  pendingFileName?: string;
  errorMessage?: string;
}

/** Opens the system's file picker, and requests the first preview of the picked file. */
export function useFilePick(kind: ImportKind, onRead: (source: ImportSource) => void): FilePick {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const [errorMessage, setErrorMessage] = useState<string>();
  const upload = useMutation({
    mutationFn: (source: Omit<ImportSource, 'firstReport'>) =>
      sendImport(api, source, INITIAL_OPTIONS),
    onSuccess: (firstReport, source) => onRead({ ...source, firstReport }),
    onError: (error) => setErrorMessage(getErrorMessage(error, t)),
    gcTime: 0,
  });

  async function uploadPickedFile(): Promise<void> {
    const file = await services.pickFile();
    if (!file) return;
    const isTooLarge = file.byteCount > MAX_FILE_BYTES;
    setErrorMessage(
      isTooLarge ? t('validation.fileTooLarge', { max: MAX_FILE_MEGABYTES }) : undefined,
    );
    if (isTooLarge) return;
    const base64 = await file.readBase64();
    upload.mutate({ id: createRandomId(), kind, fileName: file.name, base64 });
  }

  return {
    pickFile: () => uploadPickedFile().catch(() => setErrorMessage(t('importing.file.openFailed'))),
    pendingFileName: upload.isPending ? upload.variables.fileName : undefined,
    errorMessage,
  };
}
