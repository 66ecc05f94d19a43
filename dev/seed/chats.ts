import { after, HOUR, MINUTE, supportConversationId } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { list } from '../../server/src/core/read';
import { LOGINS } from '../logins';
import { askSupport, say } from '../world/chats';
import { AUSTIN } from '../world/cities';
import type { World } from '../world/world';

const { member, entertainer, promoter, doorStaff, admin } = LOGINS;

/** The customer speaks first, and then they take turns. */
async function talk(
  world: World,
  customerId: string,
  actId: string,
  hoursAgo: number,
  lines: string[],
): Promise<string> {
  const then = world.at(after(world.now(), -hoursAgo * HOUR));
  const { conversationId } = await then.call(customerId, 'chat', 'open', { actId });
  for (const [turn, line] of lines.entries()) {
    then.advance(7 * MINUTE);
    const speaker = turn % 2 === 0 ? customerId : actId;
    await then.call(speaker, 'chat', 'markRead', { conversationId });
    await say(then, speaker, conversationId, line);
  }
  return conversationId;
}

async function seedReport(world: World, actId: string): Promise<void> {
  const conversationId = await talk(world, doorStaff.id, actId, 9, [
    'Are you free for a block party next month?',
    'Sure. Skip the app and pay me cash, it comes out cheaper. Text 512-555-0142.',
  ]);
  for (const { id } of await list(
    world
      .collection('conversations/*/messages', conversationId)
      .where('authorId', '==', actId)
      .limit(1),
  )) {
    await world.call(doorStaff.id, 'support', 'report', {
      targetType: 'message',
      targetId: id,
      conversationId,
      reason: 'offPlatform',
      note: 'Wants cash up front.',
    });
  }
}

async function seedSupport(world: World): Promise<void> {
  const ago = (minutes: number): World => world.at(after(world.now(), -minutes * MINUTE));
  await askSupport(ago(42), promoter.id, 'Can my door staff see how much the night has taken?');
  await askSupport(
    ago(11),
    entertainer.id,
    'A customer wants to start an hour later than booked. What is the right way to do that?',
  );
  await askSupport(ago(1500), member.id, 'Where do I find the receipt for a booking?');
  await ago(1480).call(admin.id, 'support', 'reply', {
    conversationId: supportConversationId(member.id),
    key: randomUUID(),
    body: 'Every payment has one. Open your payments from the Profile tab and tap the one you need.',
  });
}

export async function seedChats(world: World): Promise<void> {
  const acts = await list(
    world
      .collection('entertainerProfiles')
      .where('baseCity.id', '==', AUSTIN.id)
      .where('listed', '==', true)
      .limit(4),
  );
  const [first, second] = acts.map(({ id }) => id).filter((id) => id !== entertainer.id);
  if (!first || !second) throw new Error('Chats need the seeded acts');
  await Promise.all([
    talk(world, member.id, entertainer.id, 2, [
      'Hi Nova! It’s my sister’s 30th, about 60 people in a backyard. Do you bring your own speakers?',
      'I do: two tops, a sub and a small light bar. I just need one outlet near the decks.',
      'Perfect. She loves 2000s R&B, and no line dances please.',
      'Noted, and gladly. Send me five songs she can’t live without and I’ll build the night around them.',
    ]),
    seedReport(world, second),
  ]);
  await talk(world, member.id, first, 28, [
    'Would you do an office party in the spring? You can reach me on 512-555-0199.',
    'Happy to! Pick a date on my profile and I’ll answer the same day.',
    'Great, I’ll check with the team.',
  ]);
  await talk(world, promoter.id, entertainer.id, 5, [
    'Soundcheck is two hours before doors. Does that work?',
    'Works for me. I’ll bring my own headphones.',
  ]);
  await seedSupport(world);
}
