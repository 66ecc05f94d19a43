import type { EntertainerProfile } from '@footlight/domain';
import { useAccount } from '../../../provider/account';
import { useOwnHours, useOwnServices } from '../../../services/acts/ownAct';

export interface Task {
  name: 'profile' | 'service' | 'hours' | 'photo' | 'identity';
  screen:
    'StudioProfile' | 'StudioServices' | 'StudioAvailability' | 'StudioMedia' | 'Verification';
  state: 'open' | 'waiting' | 'done';
}

/** What stands between an act and its first request. Undefined while that isn't known yet. */
export function useChecklist(act: EntertainerProfile | null): Task[] | undefined {
  const { verification } = useAccount();
  const services = useOwnServices().data;
  const hours = useOwnHours().data;
  if (!services || !hours) return undefined;
  const doneIf = (fact: unknown): Task['state'] => (fact ? 'done' : 'open');
  return [
    { name: 'profile', screen: 'StudioProfile', state: doneIf(act) },
    {
      name: 'service',
      screen: 'StudioServices',
      state: doneIf(services.some(({ active }) => active)),
    },
    { name: 'hours', screen: 'StudioAvailability', state: doneIf(hours.length) },
    { name: 'photo', screen: 'StudioMedia', state: doneIf(act?.coverKey) },
    {
      name: 'identity',
      screen: 'Verification',
      state: verification === 'pending' ? 'waiting' : doneIf(verification === 'verified'),
    },
  ];
}
