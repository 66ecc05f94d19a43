import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeEach, expect, test } from 'vitest';
import { addPerson, addVerified } from '../../dev/world/people';
import { list, load } from '../../server/src/core/read';
import { newWorld } from '../support/world';

let projectId;
let world;

beforeEach(() => {
  projectId = `demo-admin-${randomUUID().slice(0, 8)}`;
  world = newWorld({ projectId });
});

const runScript = (...args) =>
  promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'scripts/makeAdmin.ts',
    projectId,
    ...args,
  ]);
const readRoles = async (uid) => (await load(world.collection('users').doc(uid))).roles;

test('an address without an account is refused', async () => {
  await expect(runScript('nobody@footlight.test')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Sign up in the app first'),
  });
});

test('the script grants the admin role and logs it', async () => {
  const { id } = await addPerson(world, { email: 'first@footlight.test' });
  expect((await runScript('First@Footlight.test')).stdout).toContain('is now an admin');
  expect(await readRoles(id)).toEqual(['member', 'admin']);
  expect(await list(world.collection('auditLog'))).toMatchObject([{ deed: 'adminGranted' }]);
});

test('--revoke removes the admin role and logs it', async () => {
  const { id, email } = await addVerified(world, 'admin');
  expect((await runScript(email, '--revoke')).stdout).toContain('is no longer an admin');
  expect(await readRoles(id)).toEqual(['member']);
  expect(await list(world.collection('auditLog'))).toMatchObject([{ deed: 'adminRevoked' }]);
});
