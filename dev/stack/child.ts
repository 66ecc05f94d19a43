import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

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
  onLine?(line: string): void;
}

const GRACE_MS = 40_000;

/** Runs in a process group of its own, so that Ctrl-C reaches it once and nothing it started outlives it. */
export function startChild(
  command: string,
  args: string[],
  { cwd, env, readyWhen, onLine }: ChildOptions,
): Child {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  const endGroup = (): void => {
    try {
      if (child.pid) process.kill(-child.pid, 'SIGKILL');
    } catch {
      // The group has already ended.
    }
  };
  const interrupt = (): boolean => child.kill('SIGINT');
  process.once('exit', interrupt);

  const ready = new Promise<void>((resolve, reject) => {
    let recent: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recent = [...recent.slice(-20), line];
        onLine?.(line);
        if (readyWhen.test(line)) resolve();
      });
    }
    exited.then(() => reject(new Error(`${command} stopped:\n${recent.join('\n')}`)), reject);
  });

  async function stop(): Promise<void> {
    process.off('exit', interrupt);
    interrupt();
    await Promise.race([exited, setTimeout(GRACE_MS, null, { ref: false })]);
    endGroup();
  }
  return { ready, exited, stop };
}
