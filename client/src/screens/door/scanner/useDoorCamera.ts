import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../../provider/runtime';

export interface DoorCamera {
  state: 'starting' | 'ready' | 'denied' | 'broken';
  retry(): void;
  reportBroken(): void;
}

export function useDoorCamera(): DoorCamera {
  const { scanner } = useRuntime().platform;
  const [state, setState] = useState<DoorCamera['state']>('starting');
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const isStarting = state === 'starting';

  useEffect(() => {
    if (!isStarting) return;
    async function start(): Promise<DoorCamera['state']> {
      if (!(await requestPermission()).granted) return 'denied';
      await scanner.prepareDecoder();
      return 'ready';
    }
    start().then(setState, () => setState('broken'));
  }, [isStarting, requestPermission, scanner]);

  // Android keeps the app running while the permission is granted in its settings.
  useEffect(() => {
    if (state !== 'denied') return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await getPermission()).granted) setState('starting');
    });
    return () => subscription.remove();
  }, [state, getPermission]);

  return { state, retry: () => setState('starting'), reportBroken: () => setState('broken') };
}
