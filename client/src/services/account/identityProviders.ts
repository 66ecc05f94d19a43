import { makeRedirectUri } from 'expo-auth-session';
import Constants from 'expo-constants';
import type { IdentityProvider } from '../../ports';

interface Settings {
  /** The one for this platform: Google issues one each for iOS, Android and the web. */
  googleClientId?: string;
  /** A Services ID. Apple returns only to an https address, so it also needs `webUrl`. */
  appleClientId?: string;
  webUrl?: string;
}

const RETURN_PATH = 'oauthredirect';

function google(clientId: string): IdentityProvider {
  const native = `${Constants.expoConfig?.android?.package}:/${RETURN_PATH}`;
  const redirectUri = makeRedirectUri({ native, path: RETURN_PATH });
  // Google exchanges a code without a secret only for installed apps.
  const flow = redirectUri.startsWith('http')
    ? { responseType: 'id_token' }
    : { responseType: 'code', tokenEndpoint: 'https://oauth2.googleapis.com/token' };
  return {
    name: 'google',
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    extraParams: { prompt: 'select_account' },
    ...flow,
  };
}

function apple(clientId: string, webUrl: string): IdentityProvider {
  return {
    name: 'apple',
    clientId,
    redirectUri: new URL(`/${RETURN_PATH}`, webUrl).href,
    // With any scope Apple would post its answer to a server. The app asks for the address itself.
    scopes: [],
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
    extraParams: { response_mode: 'fragment' },
  };
}

/** A provider without its settings is left out, and shows no button. */
export function identityProvidersFor({
  googleClientId,
  appleClientId,
  webUrl,
}: Settings): IdentityProvider[] {
  return [
    ...(appleClientId && webUrl ? [apple(appleClientId, webUrl)] : []),
    ...(googleClientId ? [google(googleClientId)] : []),
  ];
}
