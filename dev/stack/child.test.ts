import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { LOOPBACK } from '../addresses';
import { startChild } from './child';

// As the Firebase CLI starts Java: a server in a process group of its own.
const SERVER_SCRIPT = `const server = net.createServer().listen(0, '${LOOPBACK}', () =>
  console.log(['listening', server.address().port, process.ppid].join(' ')))`;
const PARENT_SCRIPT = `child_process.spawn(process.execPath, ['-e', process.env.SERVER_SCRIPT], { detached: true, stdio: 'inherit' })`;

test('a command that dies before it is ready leaves no detached process', async () => {
  let child;
  const line = await new Promise((onLine) => {
    child = startChild(process.execPath, ['-e', PARENT_SCRIPT], {
      cwd: process.cwd(),
      env: { SERVER_SCRIPT },
      readyWhen: /ready/,
      detachesWhen: /listening/,
      onLine,
    });
  });
  const [, serverPort, parentPid] = line.split(' ').map(Number);
  const isServerRunning = () => {
    const socket = connect(serverPort, LOOPBACK);
    return once(socket, 'connect').then(
      () => Boolean(socket.destroy()),
      () => false,
    );
  };
  expect(await isServerRunning()).toBe(true);

  process.kill(parentPid, 'SIGKILL');
  await expect(child.ready).rejects.toThrow(line);
  await expect.poll(isServerRunning, { timeout: 10_000 }).toBe(false);
}, 30_000);
