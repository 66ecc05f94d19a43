import { MAX_PHOTO_BYTES } from '@footlight/domain';
import express from 'express';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { afterAll, describe, expect, test } from 'vitest';
import { LOOPBACK } from '../../dev/addresses';
import { createLocalMediaStore } from '../../dev/app/media/createLocalMediaStore';
import { LocalMediaVault } from '../../dev/standIns/media/LocalMediaVault';
import { mediaRouter } from '../../dev/standIns/media/mediaRouter';
import { plainPhoto } from '../../dev/world/verifications';
import { mediaContract } from './mediaContract';

const CHAT_READERS = {
  talk: ['owner', 'friend'],
  evidence: ['owner', 'friend', 'admin'],
  support_owner: ['owner', 'admin'],
};
const vault = new LocalMediaVault(await mkdtemp(`${tmpdir()}/footlight-media-`));
const people = {
  uidOf: async (token) => token || null,
  isAdmin: async (uid) => uid === 'admin',
  canReadChat: async (uid, id) => CHAT_READERS[id].includes(uid),
};
const server = express().use(mediaRouter(vault, people)).listen(0, LOOPBACK);
await once(server, 'listening');
afterAll(async () => {
  server.close().closeAllConnections();
  await rm(vault.folder, { recursive: true });
});

const serverUrl = `http://${LOOPBACK}:${server.address().port}`;
const device = {
  sizeOf: async ({ size }) => size,
  send: async ({ body }, { url, headers }) =>
    (await fetch(url, { method: 'PUT', headers, body })).status,
};
const fileOf = (body) => ({ body, size: body.length, contentType: 'image/jpeg' });
const storeFor = (uid) =>
  createLocalMediaStore({
    serverUrl,
    device,
    currentUser: () => uid && { uid, getIdToken: async () => uid },
  });

describe('the local media store', () => {
  mediaContract({ storeFor, fileOf, vault });

  test("its server holds the size limit when the device misjudges a file's size", async () => {
    const file = { ...fileOf(Buffer.alloc(MAX_PHOTO_BYTES + 1)), size: 1 };
    await expect(storeFor('owner').upload(file, 'public/owner/big.jpg')).rejects.toMatchObject({
      reason: 'fileTooLarge',
    });
  });

  test('a pass opens only the file that it was made for', async () => {
    for (const name of ['front', 'back'])
      await vault.put(`identity/owner/${name}.jpg`, await plainPhoto());
    const url = await storeFor('owner').url('identity/owner/front.jpg');
    const statuses = await Promise.all(
      [url, url.replace('front', 'back'), url.split('?')[0]].map(
        async (each) => (await fetch(each)).status,
      ),
    );
    expect(statuses).toEqual([200, 403, 403]);
  });
});
