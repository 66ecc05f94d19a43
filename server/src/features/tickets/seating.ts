import { seatsLeftIn, type Order, type OrderEnding, type TicketTier } from '@footlight/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { findAll } from '../../core/readAll';

/** Some tiers' seats as one transaction counts them. Nothing is written before `save`. */
export interface Seating {
  tier(id: string): TicketTier | undefined;
  /** Whether the order's seats are in its tier's `sold` as a hold. */
  holds(order: Order): boolean;
  take(tier: TicketTier, qty: number): void;
  release(order: Order, ending: OrderEnding): void;
  save(): void;
}

interface Request {
  /** Every tier that will be touched, with the seats wanted from it. */
  wanted: Pick<Order, 'tierId' | 'qty'>[];
  /** Orders that keep their seats even if their time is up. */
  spared?: Order[];
  /** Leaves the tiers unlocked. The commit then fails if one changed, and the caller tries again. */
  isOptimistic?: boolean;
}

export async function readSeating(
  context: Context,
  transaction: Transaction,
  { wanted, spared = [], isOptimistic = false }: Request,
): Promise<Seating> {
  const orders = context.collection('orders');
  const demand = new Map<string, number>();
  for (const { tierId, qty } of wanted) demand.set(tierId, (demand.get(tierId) ?? 0) + qty);
  const readTiers = (): Promise<DocumentSnapshot<TicketTier>[]> =>
    Promise.all(
      [...demand.keys()].map((id) => {
        const ref = context.collection('ticketTiers').doc(id);
        return isOptimistic ? ref.get() : transaction.get(ref);
      }),
    );

  let snapshots = await readTiers();
  const lapsed: Order[] = [];
  for (const snapshot of [...snapshots]) {
    const tier = snapshot.data();
    const seats = demand.get(snapshot.id) ?? 0;
    if (!tier || seats <= seatsLeftIn(tier)) continue;
    // Asked outside the transaction, which then locks only the orders found and not a whole range.
    const { docs } = await orders
      .where('tierId', '==', tier.id)
      .where('state', '==', 'pending')
      .where('holdEndsAt', '<=', context.now())
      .limit(seats + spared.length)
      .get();
    const refs = docs
      .map(({ ref }) => ref)
      .filter((ref) => !spared.some(({ id }) => id === ref.id));
    lapsed.push(...(await findAll(transaction, refs)));
    // Someone else may have released expired holds between the two reads.
    if (isOptimistic) snapshots = await readTiers();
  }

  const tiers = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
  const endings = new Map<string, OrderEnding>();
  const seating: Seating = {
    tier: (id) => tiers.get(id),
    holds: ({ id, state }) => state === 'pending' && !endings.has(id),
    take: (tier, qty) => void (tier.sold += qty),
    release(order, ending) {
      if (!seating.holds(order)) return;
      endings.set(order.id, ending);
      const tier = tiers.get(order.tierId);
      if (tier) tier.sold -= order.qty;
    },
    save() {
      for (const [id, ending] of endings) {
        transaction.update(orders.doc(id), { state: 'failed', ending });
      }
      for (const snapshot of snapshots) {
        const sold = tiers.get(snapshot.id)?.sold;
        if (sold === snapshot.get('sold')) continue;
        transaction.update(snapshot.ref, { sold }, { lastUpdateTime: snapshot.updateTime });
      }
    },
  };
  for (const order of lapsed) seating.release(order, 'expired');
  return seating;
}
