import type { DoorTicket, Refusal, ScanOutcome } from '@footlight/domain';
import { useState } from 'react';
import { useAction, useCall, useWrite } from '../core/actions';
import { toRefusal } from '../core/refusals';
import { useIdempotencyKey } from '../core/useIdempotencyKey';

export type Presented = { code: string } | { ticketId: string };

export interface Scan {
  key: string;
  presented: Presented;
  outcome: ScanOutcome | 'checking' | 'failed' | 'undone';
  ticket: DoorTicket | null;
  error?: Refusal;
}

export interface DoorScans {
  /** This device's, newest first. */
  recent: Scan[];
  /** Resolves with null if the call fails; `recent` then holds the error. */
  check(presented: Presented): Promise<Scan | null>;
  /** As `check`, but rejects if the call fails. */
  checkOrThrow(presented: Presented): Promise<Scan>;
  undo(ticket: DoorTicket): Promise<void>;
}

const RECENT_SCANS = 20;

/** Scans run concurrently, so a slow or invalid one doesn't delay the next. */
export function useDoorScans(eventId: string, onResult: (scan: Scan) => void): DoorScans {
  const call = useCall();
  const sendWithKey = useIdempotencyKey();
  const [recent, setRecent] = useState<Scan[]>([]);
  const options = { showsOwnError: true };
  const scanCode = useWrite(
    (input: { code: string; key: string }) => call('door', 'scan', { ...input, eventId }),
    options,
  );
  const admit = useAction('door', 'admit', options);
  const undo = useAction('door', 'undo', options);

  function recordResult(result: Scan): Scan {
    setRecent((scans) => scans.map((scan) => (scan.key === result.key ? result : scan)));
    onResult(result);
    return result;
  }

  async function sendScan(presented: Presented, key: string): Promise<Scan> {
    const pending: Scan = { key, presented, outcome: 'checking', ticket: null };
    setRecent((scans) =>
      [pending, ...scans.filter((scan) => scan.key !== key)].slice(0, RECENT_SCANS),
    );
    try {
      const result = await ('code' in presented
        ? scanCode.mutateAsync({ ...presented, key })
        : admit.mutateAsync({ ...presented, eventId, key }));
      return recordResult({ ...pending, ...result });
    } catch (error) {
      recordResult({ ...pending, outcome: 'failed', error: toRefusal(error) });
      throw error;
    }
  }

  const checkOrThrow: DoorScans['checkOrThrow'] = (presented) =>
    sendWithKey(presented, (key) => sendScan(presented, key));

  return {
    recent,
    checkOrThrow,
    check: (presented) => checkOrThrow(presented).catch(() => null),
    async undo({ id, checkedInAt }) {
      if (!checkedInAt) return;
      await undo.mutateAsync({ eventId, ticketId: id, checkedInAt: checkedInAt.toISOString() });
      setRecent((scans) =>
        scans.map((each) =>
          each.outcome === 'admitted' && each.ticket?.id === id
            ? { ...each, outcome: 'undone' }
            : each,
        ),
      );
    },
  };
}
