import type { DoorTicket, Refusal, ScanOutcome } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useAction, useCall, useWrite } from '../core/actions';
import { toRefusal } from '../core/refusals';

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
  check(presented: Presented): Promise<Scan>;
  undo(ticket: DoorTicket): Promise<void>;
}

const RECENT_SCANS = 20;

/** Scans never wait for each other, so a slow or bad one holds up nobody behind it. */
export function useDoorScans(eventId: string, onAnswer: (scan: Scan) => void): DoorScans {
  const call = useCall();
  const [recent, setRecent] = useState<Scan[]>([]);
  // A call that got no answer may still have let the person in. Its key makes a second try say so.
  const unanswered = useRef(new Map<string, string>());
  const options = { showsOwnError: true };
  const scan = useWrite(
    (input: { code: string; key: string }) => call('door', 'scan', { ...input, eventId }),
    options,
  );
  const admit = useAction('door', 'admit', options);
  const undo = useAction('door', 'undo', options);

  return {
    recent,
    async check(presented) {
      const subject = JSON.stringify(presented);
      const key = unanswered.current.get(subject) ?? randomUUID();
      unanswered.current.set(subject, key);
      const asked: Scan = { key, presented, outcome: 'checking', ticket: null };
      setRecent((scans) =>
        [asked, ...scans.filter((each) => each.key !== key)].slice(0, RECENT_SCANS),
      );
      const asking =
        'code' in presented
          ? scan.mutateAsync({ ...presented, key })
          : admit.mutateAsync({ ...presented, eventId, key });
      const answered = await asking.then(
        (result): Scan => ({ ...asked, ...result }),
        (error: unknown): Scan => ({ ...asked, outcome: 'failed', error: toRefusal(error) }),
      );
      if (!answered.error) unanswered.current.delete(subject);
      setRecent((scans) => scans.map((each) => (each.key === key ? answered : each)));
      onAnswer(answered);
      return answered;
    },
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
