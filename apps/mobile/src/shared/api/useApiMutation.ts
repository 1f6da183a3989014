import type { Endpoint, EndpointInput } from '@centrespot/domain/common/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import { createRandomId } from '../random-id';
import { ApiError } from './errors';

interface ApiMutationOptions<Input, Result> {
  /** Runs once the queries on screen have been fetched again, so they already show the change. */
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: Error, input: Input) => void;
}

export function useApiMutation<Path extends string, Query, Body, Result>(
  endpoint: Endpoint<Path, Query, Body, Result>,
  options: NoInfer<ApiMutationOptions<EndpointInput<Path, Query, Body>, Result>> = {},
): UseMutationResult<Result, Error, EndpointInput<Path, Query, Body>> {
  const { api, queryClient } = useRuntime();
  const unconfirmedRequest = useRef<{ inputJson: string; key: string } | null>(null);

  /** A request that timed out may have taken effect, so a retry of the same input reuses its key. */
  function getIdempotencyKey(input: unknown): string | undefined {
    if (!endpoint.supportsIdempotencyKey) return undefined;
    const inputJson = JSON.stringify(input);
    if (unconfirmedRequest.current?.inputJson !== inputJson) {
      unconfirmedRequest.current = { inputJson, key: createRandomId() };
    }
    return unconfirmedRequest.current.key;
  }

  return useMutation({
    mutationFn: (input: EndpointInput<Path, Query, Body>) =>
      api.call(endpoint, input, { idempotencyKey: getIdempotencyKey(input) }),
    async onSuccess(result, input) {
      unconfirmedRequest.current = null;
      await queryClient.invalidateQueries();
      await options.onSuccess?.(result, input);
    },
    async onError(error, input) {
      const isConflict = error instanceof ApiError && error.status === 409;
      if (isConflict) await queryClient.invalidateQueries();
      options.onError?.(error, input);
    },
  });
}
