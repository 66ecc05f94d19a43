import AsyncStorage from '@react-native-async-storage/async-storage';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useFormat } from '../../locales/format';
import type { PushMessage, PushService } from '../../ports';
import { useRuntime } from '../../provider/runtime';
import { useCall } from '../core/actions';
import { UNSAVED } from '../core/live';

const REGISTRATION_KEY = 'footlight.pushRegistration';

/** Registers the device for the signed-in person. As a query, it waits for the network and retries. */
export function usePushRegistration(): 'registered' | 'refused' | undefined {
  const { push } = useRuntime().ports;
  const { timeZone } = useFormat();
  const call = useCall();
  const register = async (service: PushService): Promise<'registered' | 'refused'> => {
    const token = await service.register();
    if (!token) return 'refused';
    const { registrationId } = await call('notifications', 'registerDevice', { token, timeZone });
    await AsyncStorage.setItem(REGISTRATION_KEY, registrationId);
    return 'registered';
  };
  return useQuery({
    queryKey: ['pushRegistration', timeZone],
    queryFn: push ? () => register(push) : skipToken,
    // Someone who refused may come back from the system's settings having allowed it.
    staleTime: ({ state }) => (state.data === 'registered' ? Infinity : 0),
    meta: UNSAVED,
  }).data;
}

/** While nobody is signed in: ends the last person's pushes, as soon as there is a network. */
export function useEndLastRegistration(): void {
  const call = useCall();
  useQuery({
    queryKey: ['endedPushRegistration'],
    async queryFn() {
      const registrationId = await AsyncStorage.getItem(REGISTRATION_KEY);
      if (!registrationId) return null;
      await call('notifications', 'forgetDevice', { registrationId });
      // The next person may have registered meanwhile.
      if ((await AsyncStorage.getItem(REGISTRATION_KEY)) === registrationId)
        await AsyncStorage.removeItem(REGISTRATION_KEY);
      return registrationId;
    },
  });
}

export function usePushMessages(onMessage: (message: PushMessage) => void): void {
  const { push } = useRuntime().ports;
  const deliver = useEffectEvent(onMessage);
  usePushRegistration();
  useEffect(() => push?.onMessage((message) => deliver(message)), [push]);
}
