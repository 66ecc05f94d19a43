import { spawnSync } from 'node:child_process';

export function listChildPids(parentPid: number): number[] {
  const { stdout } = spawnSync('pgrep', ['-P', String(parentPid)], { encoding: 'utf8' });
  return (stdout?.match(/\d+/g) ?? []).map(Number);
}

export function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch {
    // The group has already exited.
  }
}
