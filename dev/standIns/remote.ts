import type { Addresses } from '../addresses';
import type { StandIns } from './index';

/** The stand-ins as another process sees them: each method is a call to the stand-in server. */
export function remoteStandIns(addresses: Addresses): StandIns {
  const remote = <Name extends keyof StandIns>(name: Name): StandIns[Name] =>
    new Proxy({} as StandIns[Name], {
      get:
        (_target, method: string) =>
        async (...args: unknown[]) => {
          const response = await fetch(`${addresses.url('standIns')}/ports/${name}/${method}`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(args),
          });
          if (!response.ok) throw new Error(await response.text());
          return ((await response.json()) as { result: unknown }).result;
        },
    });
  return {
    payments: remote('payments'),
    payouts: remote('payouts'),
    mailer: remote('mailer'),
    push: remote('push'),
    media: remote('media'),
  };
}
