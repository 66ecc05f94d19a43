import which from 'which';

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
