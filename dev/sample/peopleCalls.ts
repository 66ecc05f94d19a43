import { supportConversationId } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { NEW_YORK } from '../world/cities';
import type { World } from '../world/world';
import { identityOf, storePhoto, type Sample } from './sample';
import { ANYONE, row, SIGNED_IN, type SampleCall } from './SampleCall';

const ADMIN = ['admin'] as const;
const PARTIES = ['customer', 'entertainer'] as const;

export function peopleCalls(
  world: World,
  {
    ids,
    bookings,
    order,
    conversationId,
    messageId,
    reportId,
    submissionId,
    registrationId,
  }: Sample,
): SampleCall[] {
  const email = `${randomUUID()}@footlight.test`;
  const supportChat = { conversationId: supportConversationId(ids.customer) };
  const reason = 'The photo is too dark to read.';
  return [
    row('chat', 'open', PARTIES, { bookingId: bookings.accepted.id }),
    row('chat', 'send', PARTIES, { conversationId, key: randomUUID(), body: 'See you there.' }),
    row('chat', 'markRead', PARTIES, { conversationId }),
    row('chat', 'setBlocked', ['customer'], { userId: ids.entertainer, isBlocked: true }),
    row('chat', 'blockedPeople', SIGNED_IN, {}),
    row('support', 'ask', ['customer'], {
      key: randomUUID(),
      body: 'About this order',
      orderId: order.id,
    }),
    row('admin', 'countQueues', ADMIN, {}),
    row('support', 'take', ADMIN, supportChat),
    row('support', 'reply', ADMIN, { ...supportChat, key: randomUUID(), body: 'Here it is.' }),
    row('support', 'close', ADMIN, supportChat),
    row('support', 'report', PARTIES, {
      targetType: 'message',
      targetId: messageId,
      conversationId,
      reason: 'scam',
      note: '',
    }),
    row('support', 'readEvidence', ADMIN, { reportId }),
    row('support', 'decideReport', ADMIN, { reportId, outcome: 'kept' }),
    row('support', 'lookUp', ADMIN, { text: ids.customer }),
    row('places', 'search', SIGNED_IN, { text: 'sao paulo' }),
    row('places', 'townsAround', SIGNED_IN, { lat: NEW_YORK.lat, lng: NEW_YORK.lng, radiusKm: 25 }),
    row('places', 'setArea', SIGNED_IN, { cityId: NEW_YORK.id }),
    row('notifications', 'registerDevice', SIGNED_IN, { token: randomUUID(), timeZone: 'UTC' }),
    row('notifications', 'forgetDevice', ANYONE, { registrationId }),
    row('notifications', 'markAllRead', SIGNED_IN, {}),
    row('verification', 'submit', ['customer'], () => identityOf(world, ids.customer)),
    row('verification', 'withdraw', SIGNED_IN, {}),
    row('verification', 'reject', ADMIN, { submissionId, reason }),
    row('verification', 'approve', ADMIN, async () =>
      world.call(ids.applicant, 'verification', 'submit', await identityOf(world, ids.applicant)),
    ),
    row('verification', 'revoke', ADMIN, { userId: ids.applicant, reason }),
    row('account', 'issueEmailCode', ANYONE, { email }),
    row('account', 'verifyEmailCode', ANYONE, async () => {
      const [mail] = await world.standIns.mailer.sentTo(email);
      return { email, code: /\d{3} ?\d{3}/.exec(mail?.subject ?? '')?.[0] ?? '' };
    }),
    row('account', 'signUp', SIGNED_IN, {
      displayName: 'Sam Carter',
      acceptsTerms: true,
      roles: [],
    }),
    row('account', 'addRole', SIGNED_IN, { role: 'promoter' }),
    row('account', 'removeRole', SIGNED_IN, { role: 'promoter' }),
    row('account', 'setAvatar', ['customer'], async () => ({
      key: await storePhoto(world, ids.customer, 'public'),
    })),
    row('account', 'obligations', SIGNED_IN, {}),
    row('account', 'delete', ['stranger', ...SIGNED_IN], {}),
  ];
}
