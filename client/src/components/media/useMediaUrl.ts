import { MINUTE } from '@footlight/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { requirePort, useRuntime } from '../../provider/runtime';

export function useMediaUrl(key: string | null): string | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['mediaUrl', key],
    queryFn: key ? () => requirePort(runtime, 'media').url(key) : skipToken,
    staleTime: 5 * MINUTE,
    networkMode: 'offlineFirst',
    meta: { keepOffline: key?.startsWith('public/') },
  }).data;
}
