import { MINUTE } from '@footlight/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { requirePort, useRuntime } from '../../provider/runtime';

export function useMediaUrl(key: string | null): string | undefined {
  const runtime = useRuntime();
  const fetchUrl = async (mediaKey: string): Promise<string> => {
    // Cached screens render before Firebase Auth has restored the user.
    await runtime.firebase.auth.authStateReady();
    return requirePort(runtime, 'media').url(mediaKey);
  };
  return useQuery({
    queryKey: ['mediaUrl', key],
    queryFn: key ? () => fetchUrl(key) : skipToken,
    staleTime: 5 * MINUTE,
    networkMode: 'offlineFirst',
    meta: { keepOffline: key?.startsWith('public/') },
  }).data;
}
