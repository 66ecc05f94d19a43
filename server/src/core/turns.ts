import type { Context } from './context';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Turns<Item, Result> {
  size: number;
  /** Items of one group queue behind each other. */
  groupOf(item: Item): string;
  /** Items with the same key never share a turn. */
  keyOf(item: Item): string;
  /** Answers each item, in order. If it throws, its items are run again one by one. */
  run(context: Context, items: Item[]): Promise<Result[]>;
}

/** A lone item runs at once. Those that arrive meanwhile share the next turn instead of contending. */
export function takingTurns<Item, Result>({
  size,
  groupOf,
  keyOf,
  run,
}: Turns<Item, Result>): (context: Context, item: Item) => Promise<Result> {
  type Queue = Waiting<Item, Result>[];
  // Every call copies its context, but the copies share one clock.
  const queuesByClock = new WeakMap<Context['now'], Map<string, Queue>>();

  function takeTurn(queue: Queue): Queue {
    const turn = new Map<string, Waiting<Item, Result>>();
    for (const waiting of queue.splice(0)) {
      const key = keyOf(waiting.item);
      if (turn.size < size && !turn.has(key)) turn.set(key, waiting);
      else queue.push(waiting);
    }
    return [...turn.values()];
  }

  async function serve(context: Context, turn: Queue): Promise<void> {
    try {
      const results = await run(
        context,
        turn.map(({ item }) => item),
      );
      results.forEach((result, index) => turn[index]?.resolve(result));
    } catch (error) {
      if (turn.length === 1) turn[0]?.reject(error);
      else for (const waiting of turn) await serve(context, [waiting]);
    }
  }

  return (context, item) =>
    new Promise((resolve, reject) => {
      const queues = queuesByClock.get(context.now) ?? new Map<string, Queue>();
      queuesByClock.set(context.now, queues);
      const group = groupOf(item);
      const queue = queues.get(group) ?? [];
      queue.push({ item, resolve, reject });
      if (queues.has(group)) return;
      queues.set(group, queue);
      void (async () => {
        while (queue.length > 0) await serve(context, takeTurn(queue));
        queues.delete(group);
      })();
    });
}
