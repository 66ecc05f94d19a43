import type { EntertainerProfile } from '@footlight/domain';
import { useAccount } from '../../../provider/account';
import { useOwnHours, useOwnServices } from '../../../services/acts/ownAct';
import { usePayoutAccount } from '../../../services/payments/payoutAccount';

export interface Task {
  name: 'profile' | 'service' | 'hours' | 'photo' | 'identity' | 'payoutAccount';
  screen:
    | 'StudioProfile'
    | 'StudioService'
    | 'StudioServices'
    | 'StudioAvailability'
    | 'StudioMedia'
    | 'Verification'
    | 'Earnings';
  state: 'open' | 'waiting' | 'done';
}

const toState = (isDone: boolean): Task['state'] => (isDone ? 'done' : 'open');

/** The setup tasks of an act, or undefined while their records load. */
export function useChecklist(act: EntertainerProfile | null): Task[] | undefined {
  const { verification } = useAccount();
  const services = useOwnServices().data;
  const hours = useOwnHours().data;
  const payoutAccount = usePayoutAccount().data;
  if (!services || !hours || payoutAccount === undefined) return undefined;

  return [
    { name: 'profile', screen: 'StudioProfile', state: toState(act !== null) },
    {
      name: 'service',
      screen: services.length > 0 ? 'StudioServices' : 'StudioService',
      state: toState(services.some(({ active }) => active)),
    },
    { name: 'hours', screen: 'StudioAvailability', state: toState(hours.length > 0) },
    { name: 'photo', screen: 'StudioMedia', state: toState(Boolean(act?.coverKey)) },
    {
      name: 'identity',
      screen: 'Verification',
      state: verification === 'pending' ? 'waiting' : toState(verification === 'verified'),
    },
    { name: 'payoutAccount', screen: 'Earnings', state: toState(payoutAccount !== null) },
  ];
}
