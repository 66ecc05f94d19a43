import { buildSample, PEOPLE } from '../../dev/sample/sample';
import { sampleVisits } from '../../dev/sample/visits';
import { addPerson } from '../../dev/world/people';
import { test } from '../support/browser';
import { saveScreenshot, waitUntilLoaded, waitUntilMounted } from './capture';

const GERMAN_DEVICE = { locale: 'de-DE' };
const FIRESTORE_REQUESTS = '**/google.firestore.v1.Firestore/**';
const FUNCTION_REQUESTS = '**/us-central1/*';
const PHONE_VARIANTS = [
  { width: 320, height: 640, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
];
const DESKTOP_VARIANT = { width: 1280, height: 800, colorScheme: 'light' };

let sample;
test.beforeAll(async ({ world }) => {
  sample = await buildSample(world);
});
test.describe.configure({ mode: 'parallel', timeout: 900_000 });

const waitUntilSignedIn = (page) => page.getByRole('tab', { name: 'Entdecken' }).waitFor();

async function captureState(page, state, [route, , path]) {
  const section = /(?:view|section)=(\w+)/.exec(path)?.[1];
  const name = section ? `${route}-${section}` : route;
  const variants = route === 'Admin' ? [...PHONE_VARIANTS, DESKTOP_VARIANT] : PHONE_VARIANTS;
  for (const { colorScheme, ...viewport } of variants) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `states/${name}-${state}-${viewport.width}`, colorScheme);
  }
}

/** Each page load starts with an offline cache that holds only the user's own document. */
async function clearCacheOnLoad(page, uid) {
  const storageKey = `footlight.cache.${uid}`;
  await page.waitForFunction((key) => localStorage.getItem(key)?.includes('users/'), storageKey);
  await page.addInitScript((key) => {
    const cache = JSON.parse(localStorage.getItem(key));
    cache.clientState.queries = cache.clientState.queries.filter(({ queryHash }) =>
      queryHash.includes('users/'),
    );
    localStorage.setItem(key, JSON.stringify(cache));
  }, storageKey);
}

/** Renames each collection except `users` in a listen request, so that the rules deny it. */
function denyListenTargets(route) {
  const postData = route
    .request()
    .postData()
    ?.replaceAll(/collectionId%22%3A%22|documents%2F(?!users)/g, '$&denied');
  return route.continue({ postData });
}

for (const person of PEOPLE) {
  test.describe(person, () => {
    const listVisits = () => sampleVisits(sample).filter(([, who]) => who === person);

    test('loaded, then offline', async ({ open }) => {
      const page = await open(sample.ids[person], '/profile', GERMAN_DEVICE);
      await waitUntilSignedIn(page);
      for (const visit of listVisits()) {
        await page.goto(visit[2]);
        await waitUntilLoaded(page);
        await captureState(page, 'loaded', visit);
        await page.context().setOffline(true);
        await captureState(page, 'offline', visit);
        await page.context().setOffline(false);
      }
    });

    test('loading, then offline with an empty cache', async ({ open }) => {
      const page = await open(sample.ids[person], '/profile', GERMAN_DEVICE);
      await clearCacheOnLoad(page, sample.ids[person]);
      const leavePending = () => {};
      await page.route(FIRESTORE_REQUESTS, leavePending);
      await page.route(FUNCTION_REQUESTS, leavePending);
      for (const visit of listVisits()) {
        await page.goto(visit[2]);
        await waitUntilMounted(page);
        await captureState(page, 'loading', visit);
        await page.context().setOffline(true);
        await captureState(page, 'uncached', visit);
        await page.context().setOffline(false);
      }
    });

    test('error', async ({ open }) => {
      const page = await open(sample.ids[person], '/profile', GERMAN_DEVICE);
      await clearCacheOnLoad(page, sample.ids[person]);
      await page.route(FIRESTORE_REQUESTS, denyListenTargets);
      await page.route(FUNCTION_REQUESTS, (route) =>
        route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
      );
      for (const visit of listVisits()) {
        await page.goto(visit[2]);
        await waitUntilLoaded(page);
        await captureState(page, 'error', visit);
      }
    });
  });
}

test('empty', async ({ world, open }) => {
  const newUser = await addPerson(world, { roles: ['member', 'entertainer', 'promoter'] });
  const page = await open(newUser.id, '/profile', GERMAN_DEVICE);
  await waitUntilSignedIn(page);
  const visitsWithoutIds = sampleVisits(sample).filter(
    ([, who, path]) => who !== 'admin' && /^[a-z/-]+$/.test(path),
  );
  for (const visit of visitsWithoutIds) {
    await page.goto(visit[2]);
    await waitUntilLoaded(page);
    await captureState(page, 'empty', visit);
  }
});
