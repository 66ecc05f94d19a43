import { execFileSync } from 'node:child_process';
import { fromRoot } from './root';

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');

/** Turns off Expo's telemetry, version check, DevTools download and Bonjour. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function exportExpoApp(
  project: string,
  flags: string[],
  settings: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...flags], {
    cwd: fromRoot(project),
    env: { ...process.env, ...QUIET_EXPO, ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
