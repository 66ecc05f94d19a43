import { scanAtDoor } from '../../dev/world/door';
import { addEvent } from '../../dev/world/events';
import { addPerson } from '../../dev/world/people';
import { nearestCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';
import { payAtProvider } from '../support/checkout';
import { copySharedUrl } from '../support/clipboard';
import { startSignUp } from '../support/gigJourney';
import { press, shown } from '../support/studio';

const TUCSON = nearestCity({ lat: 32.222, lng: -110.926 });
const DEVICE = {
  timezoneId: TUCSON.timeZone,
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  geolocation: { latitude: TUCSON.lat, longitude: TUCSON.lng },
};

async function signUpAsMember(page, world, name) {
  await startSignUp(page, world, name);
  await page.getByRole('checkbox', { name: 'Promoter' }).waitFor();
  await press(page, 'Continue');
  await press(page, 'Use my location');
  await press(page, "I'll do it later");
}

function copyClaimUrl(page, position) {
  const row = page.getByRole('group', { name: `Ticket ${position} of 4` });
  return copySharedUrl(row.getByRole('button', { name: 'Send' }));
}

async function readDoorReference(page) {
  return (await shown(page, 'Door reference').innerText()).split(' ').at(-1);
}

test('a new member buys for three friends, and each gets their own ticket', async ({
  world,
  open,
}) => {
  const event = await addEvent(world, { city: TUCSON, title: 'Saguaro Disco' });
  const page = await open(null, '/', DEVICE);
  const references = [];

  await test.step('sign up and find the event', async () => {
    await signUpAsMember(page, world, 'Priya Nair');
    await page.getByRole('tab', { name: 'Events' }).click();
    await press(page, /Saguaro Disco/);
  });

  await test.step('buy four tickets', async () => {
    for (let qty = 1; qty < 4; qty++) await press(page, 'More: General');
    await press(page, 'Buy 4 tickets · $100.00');
    await payAtProvider(page);
    await expect(page.getByRole('heading', { name: 'You’re going!' })).toBeVisible();
  });

  const [newcomerUrl, ...memberUrls] = await test.step('send three claim links', async () => {
    const urls = [];
    for (const position of [2, 3, 4]) urls.push(await copyClaimUrl(page, position));
    await expect(shown(page, 'Not claimed yet')).toHaveCount(3);
    return urls;
  });

  await test.step('a friend without an account signs up and claims a ticket', async () => {
    const friendPage = await open(null, newcomerUrl, DEVICE);
    await expect(shown(friendPage, 'Sign in to claim your ticket.')).toBeVisible();
    await signUpAsMember(friendPage, world, 'Jonah Reed');
    await press(friendPage, 'Claim the ticket');
    references.push(await readDoorReference(friendPage));
  });

  await test.step('two friends with accounts claim theirs', async () => {
    for (const [index, displayName] of ['Mina Sato', 'Theo Brandt'].entries()) {
      const friend = await addPerson(world, { displayName, city: TUCSON });
      const friendPage = await open(friend.id, memberUrls[index], DEVICE);
      await press(friendPage, 'Claim the ticket');
      references.push(await readDoorReference(friendPage));
    }
  });

  await test.step('the buyer sees three claims and keeps one ticket', async () => {
    await expect(shown(page, /^Claimed$/)).toHaveCount(3);
    await press(page, 'Show my ticket');
    references.push(await readDoorReference(page));
  });

  await test.step('the door admits all four under their own names', async () => {
    const scans = await Promise.all(
      references.map((reference) => scanAtDoor(world, event, reference)),
    );
    expect(scans).toMatchObject(
      ['Jonah Reed', 'Mina Sato', 'Theo Brandt', 'Priya Nair'].map((holderName) => ({
        outcome: 'admitted',
        ticket: { holderName },
      })),
    );
  });
});
