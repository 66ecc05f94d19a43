import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../../provider/runtime';

export interface DoorCamera {
  state: 'starting' | 'ready' | 'denied' | 'broken';
  retry(): void;
  reportBroken(): void;
}

export function useDoorCamera(): DoorCamera {
  const { scanner } = useRuntime().platform;
  const [state, setState] = useState<DoorCamera['state']>('starting');
  const [, requestPermission] = useCameraPermissions({ get: false });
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

  return { state, retry: () => setState('starting'), reportBroken: () => setState('broken') };
}
