import type { DraftMessage, Refusal } from '@footlight/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { isPassing, toRefusal } from '../core/refusals';

type Draft = Omit<DraftMessage, 'key'>;

/** The booking or order that a support message is about. */
interface Attachment {
  bookingId?: string;
  orderId?: string;
}

type UnsentMessage = DraftMessage & Attachment;

export interface Outgoing extends UnsentMessage {
  hasFailed: boolean;
}

export interface Outbox {
  draft: Draft;
  edit(change: Partial<Draft>): void;
  /** Why the draft was handed back. */
  refusal: Refusal | null;
  outgoing: Outgoing[];
  send(): void;
  retry(message: Outgoing): void;
}

interface Saved {
  draft: Draft;
  unsent: UnsentMessage[];
}

const EMPTY: Saved = { draft: { body: '' }, unsent: [] };

/** The draft and unsent messages are kept in the account's cache, so leaving or restarting loses neither. */
export function useOutbox(
  conversationId: string,
  deliver: (message: UnsentMessage) => Promise<void>,
  attachment?: Attachment,
): Outbox {
  const queries = useQueryClient();
  const queryKey = ['outbox', conversationId];
  const { data: saved = EMPTY } = useQuery<Saved>({ queryKey, queryFn: skipToken });
  // An input needs its new value in the same render, which the cache doesn't give.
  const [draft, setDraft] = useState(saved.draft);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [sendingKeys, setSendingKeys] = useState<string[]>([]);
  const lastSend = useRef(Promise.resolve());

  function save(change: (saved: Saved) => Partial<Saved>): void {
    const next = queries.setQueryData<Saved>(queryKey, (last = EMPTY) => ({
      ...last,
      ...change(last),
    }));
    if (next) setDraft(next.draft);
  }

  async function attemptDelivery(message: UnsentMessage): Promise<void> {
    const { key, body, imageKey } = message;
    const omitMessage = (unsent: UnsentMessage[]): UnsentMessage[] =>
      unsent.filter((each) => each.key !== key);
    try {
      await deliver(message);
      save(({ unsent }) => ({ unsent: omitMessage(unsent) }));
    } catch (error) {
      if (isPassing(toRefusal(error))) return;
      setRefusal(toRefusal(error));
      save(({ unsent, draft: typed }) => ({
        unsent: omitMessage(unsent),
        draft: {
          body: [body, typed.body].filter(Boolean).join('\n'),
          imageKey: imageKey ?? typed.imageKey,
        },
      }));
    } finally {
      setSendingKeys((keys) => keys.filter((each) => each !== key));
    }
  }

  function enqueue(message: UnsentMessage): void {
    setRefusal(null);
    setSendingKeys((keys) => [...keys, message.key]);
    lastSend.current = lastSend.current.then(() => attemptDelivery(message));
  }

  return {
    draft,
    refusal,
    edit: (change) => save((last) => ({ draft: { ...last.draft, ...change } })),
    outgoing: saved.unsent.map((message) => ({
      ...message,
      hasFailed: !sendingKeys.includes(message.key),
    })),
    retry: ({ hasFailed: _hasFailed, ...message }) => enqueue(message),
    send() {
      const message = { ...draft, ...attachment, key: randomUUID() };
      save(({ unsent }) => ({ draft: EMPTY.draft, unsent: [...unsent, message] }));
      enqueue(message);
    },
  };
}
