import { screen, waitFor } from '@testing-library/react-native';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signInWithCredential } from 'firebase/auth';
import { createHash } from 'node:crypto';
import { launchApp, pressByLabel, WEB_URL } from './app';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);

/** Returns the query that the provider received. It redirects back with `response` appended. */
async function signInWith(provider, response) {
  openAuthSessionAsync.mockImplementationOnce(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}${response}&state=${new URL(url).searchParams.get('state')}`,
  }));
  launchApp(null, '/');
  await pressByLabel(new RegExp(provider));
  await waitFor(() => expect(signInWithCredential).toHaveBeenCalled());
  await screen.findByRole('tab', { name: 'Discover' });
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

test("Google redirects to the app id's scheme", async () => {
  const query = await signInWith('Google', '?code=one-time');
  expect(query.redirect_uri).toBe('app.footlight:/oauthredirect');
});

test("Google's code is exchanged with the PKCE verifier of its request", async () => {
  const query = await signInWith('Google', '?code=one-time');
  const [{ code, extraParams }] = exchangeCodeAsync.mock.lastCall;
  expect(code).toBe('one-time');
  expect(hashText(extraParams.code_verifier, 'base64url')).toBe(query.code_challenge);
});

test('Apple redirects to a universal link', async () => {
  await signInWith('Apple', '#id_token=apple-token');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    expect.any(String),
    `${WEB_URL}/oauthredirect`,
    expect.objectContaining({ preferUniversalLinks: true }),
  );
});

test('Firebase gets the ID token with the nonce whose hash the provider got', async () => {
  const query = await signInWith('Apple', '#id_token=apple-token');
  const [, { idToken, rawNonce }] = signInWithCredential.mock.lastCall;
  expect(idToken).toBe('apple-token');
  expect(hashText(rawNonce, 'hex')).toBe(query.nonce);
});
