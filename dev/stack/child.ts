import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { killProcessGroup, listChildPids } from './processes';

export interface Running {
  stop(): Promise<void>;
}

export interface Child extends Running {
  ready: Promise<void>;
  exited: Promise<unknown>;
}

interface ChildOptions {
  cwd: string;
  env: Record<string, string>;
  readyWhen: RegExp;
  /** Matches the line that `command` prints once it has started a detached process of its own. */
  detachesWhen?: RegExp;
  onLine?(line: string): void;
}

const STOP_TIMEOUT_MS = 40_000;
const ERROR_LINE_COUNT = 20;

/** Runs in a process group of its own, so that Ctrl-C reaches it once and nothing it started outlives it. */
export function startChild(
  command: string,
  args: string[],
  { cwd, env, readyWhen, detachesWhen, onLine }: ChildOptions,
): Child {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const processGroupIds = child.pid ? [child.pid] : [];
  const killProcessGroups = (): void => processGroupIds.splice(0).forEach(killProcessGroup);
  const interrupt = (): boolean => child.kill('SIGINT');
  const exited = once(child, 'exit').finally(killProcessGroups);
  process.once('exit', interrupt);

  const ready = new Promise<void>((resolve, reject) => {
    let lastLines: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lastLines = [...lastLines, line].slice(-ERROR_LINE_COUNT);
        if (child.pid && detachesWhen?.test(line))
          processGroupIds.push(...listChildPids(child.pid));
        onLine?.(line);
        if (readyWhen.test(line)) resolve();
      });
    }
    exited.then(() => reject(new Error(`${command} exited:\n${lastLines.join('\n')}`)), reject);
  });

  async function stop(): Promise<void> {
    process.off('exit', interrupt);
    interrupt();
    await Promise.race([exited, setTimeout(STOP_TIMEOUT_MS, null, { ref: false })]);
    killProcessGroups();
  }
  return { ready, exited, stop };
}
