import type { BrowserContext, Request } from '@playwright/test';
import which from 'which';
import { LOOPBACK } from '../addresses';
import { parseListenTargets, type ListenTarget } from './listenTargets';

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

export function listenTargetsIn(request: Request): ListenTarget[] {
  return parseListenTargets(request.url(), request.postData());
}
