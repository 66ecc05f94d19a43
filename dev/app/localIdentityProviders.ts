import { identityProvidersFor } from '@footlight/client/src/services/account/identityProviders';
import { makeRedirectUri } from 'expo-auth-session';
import { stack } from './stack';

/** The app's own requests to Google and Apple, sent to the stand-in server instead. */
export const localIdentityProviders = identityProvidersFor({
  googleClientId: 'footlight-dev',
  appleClientId: 'footlight-dev',
  webUrl: stack.url('app'),
}).map((provider) => ({
  ...provider,
  authorizationEndpoint: `${stack.url('standIns')}/identity/${provider.name}`,
  tokenEndpoint: provider.tokenEndpoint && `${stack.url('standIns')}/identity-tokens`,
  // A phone in development has no https link to return by.
  redirectUri: makeRedirectUri({ path: 'oauthredirect' }),
}));
