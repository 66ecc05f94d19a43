import type { DraftMessage, Refusal } from '@footlight/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { isPassing, toRefusal } from '../core/refusals';

type Draft = Omit<DraftMessage, 'key'>;

export interface Outgoing extends DraftMessage {
  hasFailed: boolean;
}

export interface Outbox {
  draft: Draft;
  edit(change: Partial<Draft>): void;
  /** Why the draft was handed back. */
  refusal: Refusal | null;
  outgoing: Outgoing[];
  send(): void;
  retry(message: DraftMessage): void;
}

interface Saved {
  draft: Draft;
  unsent: DraftMessage[];
}

const EMPTY: Saved = { draft: { body: '' }, unsent: [] };

/** The draft and unsent messages are kept in the account's cache, so leaving or restarting loses neither. */
export function useOutbox(
  conversationId: string,
  deliver: (message: DraftMessage) => Promise<void>,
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

  async function attempt({ key, body, imageKey }: DraftMessage): Promise<void> {
    const others = (unsent: DraftMessage[]): DraftMessage[] =>
      unsent.filter((each) => each.key !== key);
    try {
      await deliver({ key, body, imageKey });
      save(({ unsent }) => ({ unsent: others(unsent) }));
    } catch (error) {
      if (isPassing(toRefusal(error))) return;
      setRefusal(toRefusal(error));
      save(({ unsent, draft: typed }) => ({
        unsent: others(unsent),
        draft: {
          body: [body, typed.body].filter(Boolean).join('\n'),
          imageKey: imageKey ?? typed.imageKey,
        },
      }));
    } finally {
      setSendingKeys((keys) => keys.filter((each) => each !== key));
    }
  }

  function enqueue(message: DraftMessage): void {
    setRefusal(null);
    setSendingKeys((keys) => [...keys, message.key]);
    lastSend.current = lastSend.current.then(() => attempt(message));
  }

  return {
    draft,
    refusal,
    edit: (change) => save((last) => ({ draft: { ...last.draft, ...change } })),
    outgoing: saved.unsent.map((message) => ({
      ...message,
      hasFailed: !sendingKeys.includes(message.key),
    })),
    retry: enqueue,
    send() {
      const message = { ...draft, key: randomUUID() };
      save(({ unsent }) => ({ draft: EMPTY.draft, unsent: [...unsent, message] }));
      enqueue(message);
    },
  };
}
