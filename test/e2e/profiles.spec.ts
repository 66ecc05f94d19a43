import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { addPerson, addVerified } from '../../dev/world/people';
import { plainPhoto } from '../../dev/world/verifications';
import { requireCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';
import { mailedCode } from '../support/signInCode';
import {
  addIdentityPhotos,
  chooseFiles,
  expectDrawn,
  jpeg,
  press,
  shown,
  typeIn,
} from '../support/studio';

const LISBON = requireCity('2267057');

function photoWithLocation() {
  return sharp({ create: { width: 2000, height: 1000, channels: 3, background: '#de1a1a' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .jpeg()
    .toBuffer();
}

test('a new act is rejected, approved on a second try, and found @profiles', async ({
  world,
  open,
}) => {
  test.slow();
  const email = `${crypto.randomUUID()}@footlight.test`;
  const [admin, customer, photo] = await Promise.all([
    addVerified(world, 'admin', { displayName: 'Rita Sousa' }),
    addPerson(world, { city: LISBON }),
    plainPhoto(),
  ]);
  const [act, desk] = await Promise.all([
    open(null, '/', {
      permissions: ['geolocation'],
      geolocation: { latitude: LISBON.lat, longitude: LISBON.lng },
    }),
    open(admin.id, '/admin?section=verification', { viewport: { width: 1360, height: 860 } }),
  ]);
  const sendPhotos = async () => {
    await addIdentityPhotos(act, photo, photo);
    await press(act, 'Send for review');
    await expect(act.getByRole('heading', { name: 'In review' })).toBeVisible();
    await press(desk, /^Duarte Lima/);
  };

  await test.step('sign up', async () => {
    await press(act, 'Continue with email');
    await typeIn(act, 'Email', email);
    await press(act, 'Send me a code');
    await act.getByRole('textbox', { name: 'Six-digit code' }).waitFor();
    await typeIn(act, 'Six-digit code', await mailedCode(world, email));
    await typeIn(act, 'Your name', 'Duarte Lima');
    await act.getByRole('checkbox').click();
    await press(act, 'Continue');
    await act.getByRole('checkbox', { name: 'Entertainer' }).click();
    await press(act, 'Continue');
    await press(act, 'Use my location');
    await press(act, 'Verify my identity');
  });

  const { uid } = await world.auth.getUserByEmail(email);

  await test.step('the first try is rejected', async () => {
    await press(act, 'Start verification');
    await typeIn(act, 'Legal name', 'Duarte <b>Lima</b>');
    await press(act, 'Continue');
    await act.getByLabel('Date of birth').fill(`${world.now().getFullYear() - 16}-01-01`);
    await press(act, 'Continue');
    await expect(shown(act, 'You must be at least 18 years old.')).toBeVisible();
    await act.getByLabel('Date of birth').fill('1994-08-17');
    await press(act, 'Continue');
    await sendPhotos();

    await expect(shown(desk, 'Duarte <b>Lima</b>')).toBeVisible();
    for (const name of ['ID photo', 'Selfie']) await expectDrawn(desk.getByAltText(name));
    await press(desk, 'Reject');
    await press(desk, 'Unreadable');
    await press(desk, 'Reject and notify');
    await expect(act.getByRole('heading', { name: "We couldn't verify you yet" })).toBeVisible();
    await expect(shown(act, "We couldn't read your ID.").first()).toBeVisible();
  });

  await test.step('the second is sent, and the profile is built meanwhile', async () => {
    await press(act, 'Try again');
    await press(act, 'Continue');
    await expect(act.getByLabel('Date of birth')).toHaveValue('1994-08-17');
    await press(act, 'Continue');
    await sendPhotos();

    await act.goto('/studio');
    await press(act, 'Create your profile');
    await typeIn(act, 'Stage name', 'Tagus Tide');
    await press(act, 'DJ');
    await press(act, 'Save profile');
    await expect(act.getByRole('button', { name: 'Publish profile' })).toBeDisabled();

    await press(act, /Offer a service/);

    await typeIn(act, 'Service name', 'Sunset set');
    await typeIn(act, 'Rate per hour', '120');
    await press(act, 'Save service');

    await press(act, /Set your weekly hours/);
    await press(act, /^Friday/);
    await press(act, 'Save hours');
    await press(act, 'Back');
    await press(act, /Add a cover photo/);
    await chooseFiles(act, 'Add photos or videos', [
      jpeg('stage.jpg', await photoWithLocation()),
      {
        name: 'set.mp4',
        mimeType: 'video/mp4',
        buffer: await readFile('dev/seed/art/showreel.mp4'),
      },
    ]);
    await expectDrawn(act.getByRole('button', { name: 'Video 2' }).locator('img'));
    await press(act, 'Back');
    await press(act, 'Publish profile');
    await expect(shown(act, 'Waiting for ID check')).toBeVisible();
  });

  const fan = await open(customer.id, `/acts/${uid}`);
  await expect(shown(fan, "This act isn't available")).toBeVisible();

  await test.step('approval lists the act and deletes the ID images', async () => {
    await press(desk, 'Approve');
    await expect(shown(desk, 'Approved by Rita Sousa')).toBeVisible();
    await expect(shown(act, 'Live in Discover')).toBeVisible();
    await expect
      .poll(async () =>
        (await world.standIns.media.keys()).filter((key) => key.startsWith(`identity/${uid}`)),
      )
      .toEqual([]);
    await desk.getByRole('tab', { name: 'Audit log' }).click();
    // Other tests share the audit log, so an entry may be past the first page.
    const entries = desk.getByRole('button', { name: /an ID check.*Duarte Lima/ });
    const showMoreButton = desk.getByRole('button', { name: 'Show more' });
    await expect(async () => {
      if (await showMoreButton.isVisible()) await showMoreButton.click({ timeout: 1000 });
      await expect(entries).toHaveCount(2, { timeout: 1000 });
    }).toPass({ timeout: 60_000 });
  });

  await test.step('a customer finds it, sees the photo and plays the video', async () => {
    // The search index follows by trigger, a moment later.
    await expect(async () => {
      await fan.goto('/');
      await fan.getByRole('searchbox').fill('dj');
      await fan.getByRole('link', { name: /Tagus Tide.*\$120/ }).click({ timeout: 10_000 });
    }).toPass();
    const cover = fan.getByRole('button', { name: 'Open photo 1 of 2' }).locator('img');
    await expectDrawn(cover);
    const served = await sharp(
      await (await fan.request.get(await cover.getAttribute('src'))).body(),
    ).metadata();
    expect([served.width, served.exif]).toEqual([1600, undefined]);

    await press(fan, 'Watch video');
    await expect
      .poll(() => fan.locator('video').evaluate(({ currentTime }) => currentTime))
      .toBeGreaterThan(0.2);
  });
});
