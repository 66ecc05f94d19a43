import { after, DAY, HOUR } from '@footlight/domain';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { say } from '../../dev/world/chats';
import { addPerson, addVerified } from '../../dev/world/people';
import { expect, test } from '../support/browser';
import { addGig } from '../support/money';

const composer = (page) => page.getByRole('textbox', { name: 'Message' });
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function send(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

test(
  'contacts are masked until payment, and blocking stops messages',
  { tag: '@trust' },
  async ({ world, open }) => {
    const [member, act] = await Promise.all([
      addPerson(world, { displayName: 'Rosa Quill' }),
      addAct(world, { stageName: 'Chatty Mike', categories: ['mc'] }),
    ]);
    const rosa = await open(member.id, `/acts/${act.id}`);
    await button(rosa, 'Message').click();
    await send(rosa, '212-555-0142 or act@example.com');
    await expect(button(rosa, '••• or •••')).toBeVisible();
    await expect(rosa.getByText('hidden until a booking is paid')).toBeVisible();

    const mike = await open(act.id, '/inbox');
    await expect(mike.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
    await mike.getByRole('button', { name: /Rosa Quill/ }).click();
    const startAt = after(world.now(), 20 * DAY);
    startAt.setUTCHours(18, 0, 0, 0);
    await addBooking(world, {
      customerId: member.id,
      act,
      startAt,
      endAt: after(startAt, 2 * HOUR),
      state: 'paid',
    });

    await mike.route('**/us-central1/chat', (route) =>
      route.request().postData()?.includes('"send"') ? route.abort() : route.fallback(),
    );
    await send(mike, 'Call 212-555-0199');
    await expect(mike.getByText('Not sent. Tap to retry.')).toBeVisible();
    await mike.unrouteAll();
    await button(mike, 'Call 212-555-0199').click();
    await expect(button(rosa, 'Call 212-555-0199')).toBeVisible();
    await expect(rosa.getByRole('button', { name: /Club set/ })).toBeVisible();

    const chooser = rosa.waitForEvent('filechooser');
    await button(rosa, 'Add a photo').click();
    await (await chooser).setFiles('client/assets/icon.png');
    await button(rosa, 'Send').click();
    await expect(mike.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1024);

    await button(mike, 'Block Rosa Quill').click();
    await button(mike, 'Block').click();
    await expect(mike.getByText('You blocked Rosa Quill')).toBeVisible();
    await send(rosa, 'Are you there?');
    await expect(rosa.getByText("This person isn't taking messages from you.")).toBeVisible();
    await expect(composer(rosa)).toHaveValue('Are you there?');
    await button(mike, 'Unblock').click();
    await expect(composer(mike)).toBeVisible();
    await button(rosa, 'Send').click();
    await expect(button(mike, 'Are you there?')).toBeVisible();
  },
);

test(
  'a question to support is answered from the console',
  { tag: '@trust' },
  async ({ world, open }) => {
    const [member, admin] = await Promise.all([
      addPerson(world, { displayName: 'Ivo Marsh' }),
      addVerified(world, 'admin', { displayName: 'Greta Holm' }),
    ]);
    const ivo = await open(member.id, '/support');
    await send(ivo, 'Ring me on 212-555-0142');
    await expect(ivo.getByText('No agent has picked it up yet')).toBeVisible();

    const greta = await open(admin.id, '/admin?section=support', {
      viewport: { width: 1280, height: 800 },
    });
    await greta.getByRole('button', { name: /Ivo Marsh/ }).click();
    await expect(button(greta, 'Ring me on 212-555-0142')).toBeVisible();
    await button(greta, 'Take chat').click();
    await expect(ivo.getByText('Greta is looking at your message.')).toBeVisible();
    await send(greta, 'Happy to help.');
    await expect(button(ivo, 'Happy to help.')).toBeVisible();
    await button(greta, 'Close chat').click();
    await expect(ivo.getByText('This chat is closed.')).toBeVisible();
  },
);

test('a chat with a deleted account keeps its own messages and takes no more', async ({
  world,
  open,
}) => {
  const [member, act] = await Promise.all([
    addPerson(world),
    addAct(world, { stageName: 'Left Behind', categories: ['mc'] }),
  ]);
  const { conversationId } = await world.call(member.id, 'chat', 'open', { actId: act.id });
  await say(world, member.id, conversationId, 'What do you charge?');
  await say(world, act.id, conversationId, 'My rate is on my profile.');
  await world.call(member.id, 'account', 'delete', {});

  const page = await open(act.id, '/inbox');
  await page.getByRole('button', { name: /^Former user/ }).click();
  await expect(button(page, 'My rate is on my profile.')).toBeVisible();
  await expect(page.getByText('This person deleted their account')).toBeVisible();
  await expect(page.getByText('What do you charge?')).toBeHidden();
  await expect(composer(page)).toBeHidden();
});

test("a chat with an act leads to the act's profile", async ({ world, open }) => {
  const [member, act] = await Promise.all([
    addPerson(world),
    addAct(world, { stageName: 'Next Step', categories: ['mc'] }),
  ]);
  const page = await open(member.id, `/new-chat?actId=${act.id}`);
  await button(page, 'View profile and book').click();
  await expect(page).toHaveURL(`/acts/${act.id}`);
});

test('a chat link whose id contains a slash shows an error', async ({ world, open }) => {
  const page = await open((await addPerson(world)).id, '/chats/one%2Ftwo');
  await expect(page.getByText("You don't have access to this.")).toBeVisible();
});

test('a support message that is retried later keeps its attached booking', async ({
  world,
  open,
}) => {
  const { customer, booking } = await addGig(world, { stageName: 'Second Try' });
  const page = await open(customer.id, `/support?bookingId=${booking.id}`);
  await page.route('**/us-central1/support', (route) => route.abort());
  await send(page, 'Can we start later?');
  await expect(page.getByText('Not sent. Tap to retry.')).toBeVisible();
  await page.unrouteAll();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Support').click();
  await button(page, 'Can we start later?').click();

  await expect(page.getByText('About the booking: Club set')).toBeVisible();
});
