import type { BrowserContext, Request } from '@playwright/test';
import which from 'which';
import { LOOPBACK } from '../addresses';

export const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export function findChromium(): string | null {
  return process.env.FOOTLIGHT_CHROMIUM ?? which.sync('chromium', { nothrow: true });
}

export function chromiumPath(): string {
  const path = findChromium();
  if (!path)
    throw new Error('Chromium is missing. Put `chromium` on PATH or set FOOTLIGHT_CHROMIUM.');
  return path;
}

export async function keepToLoopback(device: BrowserContext): Promise<void> {
  const elsewhere = new RegExp(`^https?://(?!${LOOPBACK.replaceAll('.', '\\.')}:\\d+/)`);
  await device.route(elsewhere, (route) => route.abort());
}

/** Without a query, it is one document. */
export interface ListenTarget {
  query?: { parent: string; structuredQuery: object };
}

export function listenTargetsIn(request: Request): ListenTarget[] {
  if (!request.url().includes('Firestore/Listen')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([name]) => name.endsWith('___data__'))
    .flatMap(
      ([, message]) => (JSON.parse(message) as { addTarget?: ListenTarget }).addTarget ?? [],
    );
}
