import { LOGINS } from '../../dev/logins';
import { BERLIN } from '../../dev/world/cities';
import { addPerson } from '../../dev/world/people';
import { expect, test } from '../support/browser';
import { press } from '../support/studio';
import { capture } from './capture';

const PROFILE = `/acts/${LOGINS.entertainer.id}`;
const scrollTo = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());

test('Discover', async ({ open }) => {
  const page = await open(LOGINS.member.id);
  await expect(page.getByRole('heading', { name: 'DJs' })).toBeVisible();
  await capture(page, 'discover');
  await press(page, 'DJ');
  await press(page, 'Date');
  await capture(page, 'discover-date');
  await page.getByTestId(/^day-/).last().click();
  await capture(page, 'discover-results');
  await press(page, 'Filters');
  await capture(page, 'discover-filters');
  await press(page, 'Show acts');
  await press(page, 'Price');
  await page.getByLabel('At most').fill('20');
  await capture(page, 'discover-price');
  await press(page, 'Show acts');
  await expect(page.getByText('No acts match')).toBeVisible();
  await capture(page, 'discover-empty');
  await press(page, 'Saved acts');
  await capture(page, 'saved-acts');
});

test("an act's profile", async ({ open }) => {
  const page = await open(LOGINS.member.id, PROFILE);
  await expect(page.getByRole('button', { name: 'Watch video' })).toBeVisible();
  await capture(page, 'act-profile');
  await press(page, 'Watch video');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capture(page, 'act-video');
  await press(page, 'Close');
  await page.getByRole('button', { name: /ID checked/ }).click();
  await capture(page, 'act-badge');
  await press(page, 'Close');
  await scrollTo(page, 'About');
  await capture(page, 'act-availability');
  await scrollTo(page, 'Reviews');
  await capture(page, 'act-reviews');

  const own = await open(LOGINS.entertainer.id, PROFILE);
  await expect(own.getByText('This is how customers see you')).toBeVisible();
  await capture(own, 'act-own-profile');
});

test('Discover in German on a small phone', async ({ world, open }) => {
  const { id } = await addPerson(world, { city: BERLIN, language: 'de' });
  const page = await open(id, '/', { locale: 'de-DE', viewport: { width: 320, height: 693 } });
  await expect(page.getByRole('heading', { name: 'DJs' })).toBeVisible();
  await capture(page, 'discover-de');
  await page.getByRole('searchbox').fill('Sängerin');
  await expect(page.getByRole('link')).toHaveCount(2);
  await capture(page, 'discover-results-de');
  await page.getByRole('link').first().click();
  await expect(page.getByRole('button', { name: 'Anfragen' })).toBeVisible();
  await capture(page, 'act-profile-de');
});
