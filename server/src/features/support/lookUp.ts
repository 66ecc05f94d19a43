import {
  idSchema,
  MAX_LOOK_UP_RESULTS,
  type AccountSummary,
  type Findings,
  type User,
} from '@footlight/domain';
import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find, list } from '../../core/read';

const NO_FINDINGS: Findings = { user: null, bookings: [], orders: [] };

function summarizeAccount(user: User): AccountSummary {
  const { id, displayName, email, avatarKey, roles, verification, createdAt } = user;
  return { id, displayName, email, avatarKey, roles, verification, createdAt };
}

async function collectFindings(context: Context, user: User): Promise<Findings> {
  const ownBookings = context.collection('bookings').where('partyIds', 'array-contains', user.id);
  const ownOrders = context.collection('orders').where('buyerId', '==', user.id);
  const [bookings, orders] = await Promise.all([
    list(ownBookings.orderBy('startAt', 'desc').limit(MAX_LOOK_UP_RESULTS)),
    list(ownOrders.orderBy('createdAt', 'desc').limit(MAX_LOOK_UP_RESULTS)),
  ]);
  return { user: summarizeAccount(user), bookings, orders };
}

async function searchByEmail(context: Context, email: string): Promise<Findings> {
  const [user] = await list(context.collection('users').where('email', '==', email).limit(1));
  return user ? collectFindings(context, user) : NO_FINDINGS;
}

/** `text` is an id, or a URL whose last path segment is one. */
async function searchById(context: Context, text: string): Promise<Findings> {
  const path = text.replace(/\/?([?#].*)?$/, '');
  const id = idSchema.safeParse(path.split('/').pop()).data;
  if (!id) return NO_FINDINGS;
  const [user, booking, order] = await Promise.all([
    find(context.collection('users').doc(id)),
    find(context.collection('bookings').doc(id)),
    find(context.collection('orders').doc(id)),
  ]);
  if (user) return collectFindings(context, user);

  const payerId = booking?.customerId ?? order?.buyerId;
  const payer = payerId ? await find(context.collection('users').doc(payerId)) : null;
  return {
    user: payer && summarizeAccount(payer),
    bookings: booking ? [booking] : [],
    orders: order ? [order] : [],
  };
}

export const lookUp: Handler<'support', 'lookUp'> = async (call, { text }) => {
  const admin = await requireRole(call, 'admin');
  const findings = text.includes('@')
    ? await searchByEmail(call, text.toLowerCase())
    : await searchById(call, text);
  const batch = call.db.batch();
  audit(call, batch, admin, {
    feature: 'support',
    deed: 'lookedUp',
    targetId: (findings.user ?? findings.bookings[0] ?? findings.orders[0])?.id ?? '',
    note: findings.user?.displayName,
  });
  await batch.commit();
  return findings;
};
