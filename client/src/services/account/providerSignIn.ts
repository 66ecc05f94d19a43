import { accountRefusal } from '@footlight/domain';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { OAuthProvider, signInWithCredential, type Auth } from 'firebase/auth';
import type { IdentityProvider } from '../../ports';
import { useRuntime } from '../../provider/runtime';
import { useWrite, type Write } from '../core/actions';

// In a browser the provider's window comes back to the app, which hands the answer to its opener.
maybeCompleteAuthSession();

const CHANGES_OF_MIND = ['access_denied', 'user_cancelled_authorize'];

/** Null when the person backs out. */
async function askForIdToken(provider: IdentityProvider, nonce: string): Promise<string | null> {
  const { clientId, redirectUri, tokenEndpoint } = provider;
  const request = new AuthRequest({
    ...provider,
    usePKCE: Boolean(tokenEndpoint),
    extraParams: { ...provider.extraParams, nonce },
  });
  const answer = await request.promptAsync(provider, { preferUniversalLinks: true });
  if (!('params' in answer) || CHANGES_OF_MIND.includes(answer.params.error ?? '')) return null;
  if (answer.error) throw answer.error;

  const { code = '', id_token: sentToken } = answer.params;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const idToken = tokenEndpoint
    ? (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, provider)).idToken
    : sentToken;
  if (!idToken) throw new Error('The provider sent no ID token');
  return idToken;
}

async function signInThrough(auth: Auth, provider: IdentityProvider): Promise<void> {
  const rawNonce = randomUUID();
  const idToken = await askForIdToken(
    provider,
    await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  );
  if (!idToken) return;
  await signInWithCredential(
    auth,
    new OAuthProvider(`${provider.name}.com`).credential({ idToken, rawNonce }),
  );
}

export function useProviderSignIn(): Write<IdentityProvider> {
  const { auth } = useRuntime().firebase;
  return useWrite(
    (provider: IdentityProvider) =>
      signInThrough(auth, provider).catch(() => {
        throw accountRefusal('providerFailed');
      }),
    { showsOwnError: true },
  );
}
