export interface LocalFile {
  uri: string;
  contentType: string;
}

export interface MediaStore {
  /** `onProgress` goes from 0 to 1. */
  upload(file: LocalFile, key: string, onProgress?: (share: number) => void): Promise<void>;
  /** Refuses people outside the key's audience. */
  url(key: string): Promise<string>;
  /** Refuses a chat photo, which may be evidence. The server's sweep deletes unsent ones. */
  delete(key: string): Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
  path: string;
  /** True when the person tapped it, false when it arrived while the app was open. */
  wasOpened: boolean;
}

export interface PushService {
  /** The device's token, or null if the person refuses notifications. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** Where and how the app asks for an ID token that Firebase accepts. */
export interface IdentityProvider {
  name: 'google' | 'apple';
  clientId: string;
  redirectUri: string;
  scopes: string[];
  responseType: string;
  extraParams: Record<string, string>;
  authorizationEndpoint: string;
  /** Given where the answer is a code to exchange for the token. */
  tokenEndpoint?: string;
}

export interface Ports {
  identityProviders: IdentityProvider[];
  media: MediaStore;
  push: PushService;
}
