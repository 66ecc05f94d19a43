import { commonRefusal, supportRefusal } from '@footlight/domain';
import { audit } from '../../core/audit';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find, list, load } from '../../core/read';
import { pairConversationId } from '../chat/conversations';

const MOST_MESSAGES = 100;

/** A private chat opens only for an open report on one of its messages, or an open dispute. */
async function groundsFor(
  call: Call,
  reportId?: string,
  bookingId?: string,
): Promise<{ conversationId: string; until: Date }> {
  const report = reportId ? await load(call.collection('reports').doc(reportId)) : null;
  if (report?.conversationId && report.status === 'open')
    return { conversationId: report.conversationId, until: report.createdAt };
  const booking = bookingId ? await load(call.collection('bookings').doc(bookingId)) : null;
  if (booking?.state === 'disputed')
    return {
      conversationId: pairConversationId([booking.customerId, booking.entertainerId]),
      until: call.now(),
    };
  throw commonRefusal('notAllowed');
}

export const readEvidence: Handler<'support', 'readEvidence'> = async (
  call,
  { reportId, bookingId },
) => {
  const admin = await requireRole(call, 'admin');
  const { conversationId, until } = await groundsFor(call, reportId, bookingId);
  const conversation = await find(call.collection('conversations').doc(conversationId));
  if (conversation?.participantIds.includes(admin.id)) throw supportRefusal('ownCase');

  const batch = call.db.batch();
  audit(call, batch, admin, { feature: 'support', deed: 'readChat', targetId: conversationId });
  await batch.commit();
  const messages = call
    .collection('conversations/*/messages', conversationId)
    .where('sentAt', '<=', until)
    .orderBy('sentAt', 'desc');
  return {
    people: conversation?.people ?? {},
    messages: (await list(messages.limit(MOST_MESSAGES))).reverse(),
  };
};
