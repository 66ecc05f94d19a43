import { idSchema, type Findings, type User } from '@footlight/domain';
import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find, list } from '../../core/read';

const NOTHING: Findings = { user: null, bookings: [], orders: [] };
const MOST = 20;

async function findingsOf(
  context: Context,
  { id, displayName, email, avatarKey, roles, verification, createdAt }: User,
): Promise<Findings> {
  const [bookings, orders] = await Promise.all([
    list(
      context
        .collection('bookings')
        .where('partyIds', 'array-contains', id)
        .orderBy('startAt', 'desc')
        .limit(MOST),
    ),
    list(
      context
        .collection('orders')
        .where('buyerId', '==', id)
        .orderBy('createdAt', 'desc')
        .limit(MOST),
    ),
  ]);
  return {
    user: { id, displayName, email, avatarKey, roles, verification, createdAt },
    bookings,
    orders,
  };
}

async function search(context: Context, text: string): Promise<Findings> {
  if (text.includes('@')) {
    const [user] = await list(
      context.collection('users').where('email', '==', text.toLowerCase()).limit(1),
    );
    return user ? findingsOf(context, user) : NOTHING;
  }
  // A pasted link ends in the id.
  const id = idSchema.safeParse(
    text
      .replace(/\/?([?#].*)?$/, '')
      .split('/')
      .pop(),
  ).data;
  if (!id) return NOTHING;
  const [user, booking, order] = await Promise.all([
    find(context.collection('users').doc(id)),
    find(context.collection('bookings').doc(id)),
    find(context.collection('orders').doc(id)),
  ]);
  return user
    ? findingsOf(context, user)
    : { user: null, bookings: booking ? [booking] : [], orders: order ? [order] : [] };
}

export const lookUp: Handler<'support', 'lookUp'> = async (call, { text }) => {
  const admin = await requireRole(call, 'admin');
  const findings = await search(call, text);
  const batch = call.db.batch();
  audit(call, batch, admin, {
    feature: 'support',
    deed: 'lookedUp',
    targetId: (findings.user ?? findings.bookings[0] ?? findings.orders[0])?.id ?? '',
  });
  await batch.commit();
  return findings;
};
