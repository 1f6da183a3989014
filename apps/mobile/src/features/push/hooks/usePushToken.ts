import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/providers/runtime-context';

/** `data` is null while permission is denied. It is checked again on return from the settings. */
export function usePushToken(): UseQueryResult<string | null> {
  const { services } = useRuntime();
  return useQuery({
    queryKey: ['pushToken'],
    queryFn: () => services.pushGateway.register(),
    refetchOnWindowFocus: 'always',
  });
}
