import type { LocalFile, MediaStore } from '@footlight/client/src/ports';
import { commonRefusal, maxBytesFor, parseMediaKey, type Refusal } from '@footlight/domain';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  onProgress(share: number): void;
}

/** What a phone and a browser do with a file in different ways. */
export interface DeviceFiles {
  sizeOf(file: LocalFile): Promise<number>;
  /** A PUT, answered with its status. */
  send(file: LocalFile, transfer: Transfer): Promise<number>;
  copies?: {
    save(file: LocalFile, key: string): Promise<void>;
    find(key: string): string | null;
    delete(key: string): void;
    clear(): void;
  };
}

interface Options {
  serverUrl: string;
  device: DeviceFiles;
  currentUser(): { uid: string; getIdToken(): Promise<string> } | null;
}

const REASONS = {
  401: 'signedOut',
  403: 'notAllowed',
  404: 'notFound',
  413: 'fileTooLarge',
  415: 'fileUnsupported',
} as const;

function refusalFor(status: number, key: string): Refusal {
  return commonRefusal(REASONS[status as keyof typeof REASONS] ?? 'unexpected', {
    megabytes: maxBytesFor(key) / 2 ** 20,
  });
}

function unreachable(): never {
  throw commonRefusal('unreachable');
}

/** Keeps files on the device, and copies each to the stand-in server so that others can see it. */
export function createLocalMediaStore({ serverUrl, device, currentUser }: Options): MediaStore {
  async function credentials(): Promise<Record<string, string>> {
    const token = await currentUser()?.getIdToken();
    if (!token) throw commonRefusal('signedOut');
    return { authorization: `Bearer ${token}` };
  }

  async function ask(method: string, route: string, key: string): Promise<string> {
    const headers = await credentials();
    const response = await fetch(`${serverUrl}/${route}/${key}`, { method, headers }).catch(
      unreachable,
    );
    if (!response.ok) throw refusalFor(response.status, key);
    return response.text();
  }

  return {
    async upload(file, key, onProgress = () => {}) {
      if ((await device.sizeOf(file)) > maxBytesFor(key)) throw refusalFor(413, key);
      const headers = { ...(await credentials()), 'content-type': file.contentType };
      const status = await device
        .send(file, { url: `${serverUrl}/media/${key}`, headers, onProgress })
        .catch(unreachable);
      if (status !== 204) throw refusalFor(status, key);
      // The server deletes ID images on decision, and couldn't reach a copy here.
      if (parseMediaKey(key)?.audience !== 'identity') await device.copies?.save(file, key);
      onProgress(1);
    },
    async url(key) {
      const [user, parts] = [currentUser(), parseMediaKey(key)];
      if (!user) throw commonRefusal('signedOut');
      const ownCopy = parts?.ownerId === user.uid && device.copies?.find(key);
      if (ownCopy) return ownCopy;
      const url = `${serverUrl}/media/${key}`;
      return parts?.audience === 'public'
        ? url
        : `${url}?${await ask('POST', 'media-passes', key)}`;
    },
    async delete(key) {
      await ask('DELETE', 'media', key);
      device.copies?.delete(key);
    },
  };
}
