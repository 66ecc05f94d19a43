import {
  commonRefusal,
  Refusal,
  seatsLeftIn,
  shortageRefusal,
  ticketsRefusal,
  tierSalesStop,
  type Order,
} from '@footlight/domain';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../core/context';
import { fixedId } from '../../core/ids';
import { takingTurns } from '../../core/turns';
import { draftOrder } from './draftOrder';
import { findAll, readAll } from '../../core/readAll';
import { readSeating } from './seating';

type HoldRequest = Pick<Order, 'id' | 'buyerId' | 'eventId' | 'tierId' | 'qty' | 'priceCents'>;

const MAX_ATTEMPTS = 60;
const LONGEST_PAUSE_MS = 60;
const CONTENTION: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

/** Answers one event's requests in order. A refusal is an answer, and fails nobody else's. */
async function decide(
  context: Context,
  transaction: Transaction,
  requests: HoldRequest[],
): Promise<(Order | Refusal)[]> {
  if (!requests[0]) return [];
  const orders = context.collection('orders');
  const eventRef = context.collection('events').doc(requests[0].eventId);
  const entries = requests.map((request) => ({
    request,
    orderRef: orders.doc(request.id),
    buyerRef: context.collection('users').doc(request.buyerId),
    latestRef: context.collection('latestOrders').doc(fixedId(eventRef.id, request.buyerId)),
  }));
  const stored = await readAll(transaction, [
    eventRef,
    ...entries.flatMap(({ orderRef, buyerRef, latestRef }) => [orderRef, buyerRef, latestRef]),
  ]);
  const event = stored(eventRef);
  const earlierOrders = await findAll(
    transaction,
    entries
      .flatMap(({ latestRef }) => stored(latestRef)?.orderId ?? [])
      .map((id) => orders.doc(id)),
  );
  const seating = await readSeating(context, transaction, {
    wanted: [...requests, ...earlierOrders.map(({ tierId }) => ({ tierId, qty: 0 }))],
    isOptimistic: true,
  });

  const now = context.now();
  const answers = entries.map(({ request, orderRef, buyerRef, latestRef }) => {
    const { id, buyerId, qty } = request;
    const buyer = stored(buyerRef);
    if (!buyer?.roles.includes('member')) return commonRefusal('notAllowed');
    const repeated = stored(orderRef);
    if (repeated) return repeated;
    const tier = seating.tier(request.tierId);
    if (!event || event.status === 'draft' || tier?.eventId !== event.id) {
      return commonRefusal('notFound');
    }
    const stop = tierSalesStop(event, tier, now);
    if (stop) return ticketsRefusal(stop);
    const earlier = earlierOrders.find((order) => order.buyerId === buyerId);
    const ownSeats = earlier?.tierId === tier.id && seating.holds(earlier) ? earlier.qty : 0;
    const shortage = shortageRefusal(seatsLeftIn(tier) + ownSeats, qty);
    if (shortage) return shortage;
    const { priceCents, currency } = tier;
    if (priceCents !== request.priceCents) {
      return ticketsRefusal('priceChanged', { priceCents, currency });
    }

    if (earlier) seating.release(earlier, 'released');
    seating.take(tier, qty);
    const details = { id, buyerId, buyerName: buyer.displayName, qty };
    const order = draftOrder(event, tier, { ...details, isGuest: false, createdAt: now });
    transaction.set(orderRef, order);
    transaction.set(latestRef, { id: latestRef.id, orderId: id });
    return order;
  });
  seating.save();
  return answers;
}

async function holdTogether(
  context: Context,
  requests: HoldRequest[],
): Promise<(Order | Refusal)[]> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      return await context.db.runTransaction((transaction) =>
        decide(context, transaction, requests),
      );
    } catch (error) {
      if (!CONTENTION.includes((error as { code?: unknown }).code)) throw error;
      await pause(Math.random() * LONGEST_PAUSE_MS);
    }
  }
  return requests.map(() => ticketsRefusal('crowded'));
}

const holdInTurn = takingTurns<HoldRequest, Order | Refusal>({
  size: 100,
  groupOf: ({ eventId }) => eventId,
  keyOf: ({ buyerId }) => buyerId,
  run: holdTogether,
});

/** Orders that arrive while one is being written share the next transaction. */
export async function holdSeats(context: Context, request: HoldRequest): Promise<Order> {
  const answer = await holdInTurn(context, request);
  if (answer instanceof Refusal) throw answer;
  return answer;
}
