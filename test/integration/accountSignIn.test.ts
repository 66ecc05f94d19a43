import { HOUR, MINUTE } from '@footlight/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import { addPerson } from '../../dev/world/people';
import { dropOldSignInCodes } from '../../server/src/features/account/signInCodes';
import { anotherCode, mailedCode } from '../support/signInCode';
import { newWorld } from '../support/world';

const EMAIL = 'robin@example.com';
let world;
beforeEach(() => void (world = newWorld()));

const issue = (email = EMAIL, language = 'en') =>
  world.call(null, 'account', 'issueEmailCode', { email, language });
const newCode = () => issue().then(() => mailedCode(world, EMAIL));
const storedCodes = async () =>
  (await world.collection('signInCodes').limit(9).get()).docs.map((doc) => doc.data());
const outcomeOf = (attempt) =>
  attempt.then(
    () => 'ok',
    ({ reason }) => reason,
  );

async function signIn(code, { email = EMAIL, as = null } = {}) {
  const { token } = await world.call(as, 'account', 'verifyEmailCode', { email, code });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

test('a code signs in to the same account however the address and code are typed', async () => {
  const { id } = await addPerson(world, { email: EMAIL });
  await issue('  Robin@Example.com ');
  const code = await mailedCode(world, EMAIL);
  expect(code).toMatch(/^\d{6}$/);
  expect(await signIn(`${code.slice(0, 3)} ${code.slice(3)}`, { email: 'ROBIN@example.com' })).toBe(
    id,
  );
});

test('neither the code nor the address is stored', async () => {
  const code = await newCode();
  const [stored] = await storedCodes();
  expect(stored.hash).toMatch(/^[\da-f]{64}$/);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`\\b${code}\\b|robin`));
});

test('a code works once, even when sent twice at the same time', async () => {
  const code = await newCode();
  const outcomes = await Promise.all([signIn(code), signIn(code)].map(outcomeOf));
  expect(outcomes.sort()).toEqual(['codeExpired', 'ok']);
});

test.each([
  [10 * MINUTE - 1, 'ok'],
  [10 * MINUTE, 'codeExpired'],
])('after %i ms a code gives %s', async (elapsed, outcome) => {
  const code = await newCode();
  world.advance(elapsed);
  expect(await outcomeOf(signIn(code))).toBe(outcome);
});

test('the fifth try may still be right', async () => {
  const code = await newCode();
  for (const count of [4, 3, 2, 1]) {
    await expect(signIn(anotherCode(code))).rejects.toMatchObject({
      reason: 'wrongCode',
      details: { count },
    });
  }
  expect(await outcomeOf(signIn(code))).toBe('ok');
});

test('tries that race are all counted', async () => {
  const code = await newCode();
  const race = (...steps) =>
    Promise.all(steps.map((step) => outcomeOf(signIn(anotherCode(code, step)))));
  expect(await race(1, 2, 3)).toEqual(['wrongCode', 'wrongCode', 'wrongCode']);
  expect((await race(4, 5, 6)).sort()).toEqual(['tooManyTries', 'tooManyTries', 'wrongCode']);
  expect(await outcomeOf(signIn(code))).toBe('tooManyTries');
});

test('sending is limited, and the sweep does not reset the count', async () => {
  await issue();
  await expect(issue()).rejects.toMatchObject({ reason: 'codeJustSent', details: { seconds: 30 } });
  for (let sent = 1; sent < 5; sent++) {
    world.advance(MINUTE);
    await issue();
  }
  world.advance(20 * MINUTE);
  await dropOldSignInCodes(world);
  await expect(issue()).rejects.toMatchObject({ reason: 'tooManyCodes', details: { count: 36 } });
  expect(await world.standIns.mailer.sentTo(EMAIL)).toHaveLength(5);

  world.advance(HOUR);
  await dropOldSignInCodes(world);
  expect(await storedCodes()).toEqual([]);
  expect(await outcomeOf(signIn(await newCode()))).toBe('ok');
});

test('no answer reveals whether an account exists', async () => {
  const { email: known } = await addPerson(world);
  const answersFor = async (email) => [
    await outcomeOf(signIn('000000', { email })),
    await issue(email),
    await outcomeOf(issue(email)),
    await outcomeOf(signIn(anotherCode(await mailedCode(world, email)), { email })),
  ];
  expect(await answersFor(known)).toEqual(await answersFor(EMAIL));
});

test('the mail is in the language asked for, and its failure is reported', async () => {
  await issue(EMAIL, 'de');
  expect((await world.standIns.mailer.sentTo(EMAIL))[0].subject).toContain(
    'ist dein Footlight-Code',
  );
  vi.spyOn(world.standIns.mailer, 'send').mockRejectedValue(new Error('Mail is down'));
  expect(await outcomeOf(issue('other@example.com'))).toBe('mailFailed');
});

test("someone who claimed an address without proof does not share its owner's account", async () => {
  const squatter = await world.auth.createUser({ email: EMAIL, password: 'not-the-owner' });
  expect(await signIn(await newCode())).not.toBe(squatter.uid);
});

test('a provider that shares no address joins the account of the address that is proved', async () => {
  const { id } = await addPerson(world, { email: EMAIL });
  await world.auth.importUsers([
    { uid: 'unaddressed', providerData: [{ providerId: 'apple.com', uid: 'apple-1' }] },
  ]);
  expect(await signIn(await newCode(), { as: 'unaddressed' })).toBe(id);
  expect((await world.auth.getUser(id)).providerData).toMatchObject([
    { providerId: 'apple.com', uid: 'apple-1' },
  ]);
});

test('proving another address leaves a signed-in account alone', async () => {
  const { id, email } = await addPerson(world);
  expect(await signIn(await newCode(), { as: id })).not.toBe(id);
  expect(await world.auth.getUser(id)).toMatchObject({ email });
});
