import type { Endpoint, EndpointInput } from '@centrespot/domain/common/endpoint';
import { MINUTE_MS } from '@centrespot/domain/common/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '@/providers/runtime-context';

export const FILE_TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** Fetches an attachment and hands it to the user. */
export function useFileDownload<Path extends string, Query, Body>(
  endpoint: Endpoint<Path, Query, Body>,
): UseMutationResult<void, Error, EndpointInput<Path, Query, Body>> {
  const { api, services } = useRuntime();
  return useMutation({
    async mutationFn(input: EndpointInput<Path, Query, Body>) {
      await services.saveFile(
        await api.downloadFile(endpoint, input, { timeoutMs: FILE_TRANSFER_TIMEOUT_MS }),
      );
    },
  });
}
