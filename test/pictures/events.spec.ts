import { LOGINS } from '../../dev/logins';
import { EVENT_IDS } from '../../dev/seed/events';
import { expect, test } from '../support/browser';
import { capture } from './capture';

const button = (page, name) => page.getByRole('button', { name });

async function captureWith(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
}

test('finding an event', async ({ open }) => {
  const page = await open(LOGINS.member.id, '/events', { timezoneId: 'America/Chicago' });
  await captureWith(page, 'Open Decks', 'events-list');
  await page.getByRole('tab', { name: 'Map' }).click();
  await button(page, 'Open Decks, $15').click();
  await captureWith(page, /^Austin$/, 'events-map');
  await page.goto(`/events/${EVENT_IDS.afterglow}`);
  await captureWith(page, 'Early bird', 'event-detail');
  await button(page, 'Report this event').scrollIntoViewIfNeeded();
  await capture(page, 'event-about');
});

test('managing an event', async ({ open }) => {
  const page = await open(LOGINS.promoter.id, `/promoter/events/${EVENT_IDS.afterglow}`, {
    timezoneId: 'America/Chicago',
  });
  await captureWith(page, 'Door staff', 'event-overview');
  await button(page, 'Cancel event').click();
  await captureWith(page, 'Refund total', 'event-cancel');
  await page.goto(`/promoter/editor?eventId=${EVENT_IDS.draft}`);
  for (const [index, step] of ['details', 'venue', 'lineup', 'tickets'].entries()) {
    await captureWith(page, `Step ${index + 1} of 5`, `event-editor-${step}`);
    await button(page, 'Continue').click();
  }
  await captureWith(page, 'Step 5 of 5', 'event-editor-preview');
  await button(page, 'Previous').click();
  await button(page, 'General').click();
  await captureWith(page, 'Edit tier', 'event-editor-tier');
});

test('invitations', async ({ open }) => {
  await captureWith(
    await open(LOGINS.entertainer.id, '/invitations'),
    'Velvet Hour',
    'event-invitations',
  );
});

test('events in German on a small phone', async ({ open }) => {
  const page = await open(LOGINS.promoter.id, '/events', {
    locale: 'de-DE',
    viewport: { width: 320, height: 693 },
  });
  await captureWith(page, 'Open Decks', 'events-list-de');
  await page.goto(`/promoter/events/${EVENT_IDS.draft}`);
  await captureWith(page, 'Bearbeiten', 'event-overview-de');
  await button(page, 'Details und Plakat').click();
  await captureWith(page, 'Beginnt am', 'event-editor-details-de');
});
