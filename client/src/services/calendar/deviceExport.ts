import { calendarRefusal, Refusal } from '@footlight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { CalendarMirror } from '../../platform/types/calendar';
import { useAccount } from '../../provider/account';
import { accountStorageKey } from '../core/accountCache';
import type { Write } from '../core/actions';
import { UNSAVED } from '../core/live';

/** Work on the device's calendar. It runs offline too, and one piece at a time, so nothing is added twice. */
export function useCalendarTask<Input = void>(task: (input: Input) => Promise<void>): Write<Input> {
  return useMutation<void, Refusal, Input>({
    networkMode: 'always',
    scope: { id: 'deviceCalendar' },
    mutationFn: (input) =>
      task(input).catch((error: unknown) => {
        throw error instanceof Refusal ? error : calendarRefusal('unavailable');
      }),
  });
}

interface MirrorSetting {
  isOn: boolean;
  /** For queued work, which may start after the setting changed. */
  isStillOn(): boolean;
  change: Write<boolean>;
}

/** One account's choice on this device. */
export function useMirrorSetting(mirror: CalendarMirror): MirrorSetting {
  const storageKey = accountStorageKey(useAccount().id, 'calendarExport');
  const queries = useQueryClient();
  const queryKey = ['calendarExport'];
  const { data: isOn = false } = useQuery({
    queryKey,
    queryFn: async () => (await AsyncStorage.getItem(storageKey)) === 'true',
    networkMode: 'always',
    meta: UNSAVED,
  });
  const change = useCalendarTask(async (shouldMirror: boolean) => {
    if (shouldMirror && !(await mirror.requestAccess())) throw calendarRefusal('denied');
    await AsyncStorage.setItem(storageKey, String(shouldMirror));
    queries.setQueryData(queryKey, shouldMirror);
    if (!shouldMirror) await mirror.remove();
  });
  return { isOn, isStillOn: () => queries.getQueryData(queryKey) === true, change };
}
