import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MINUTE } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { plainPhoto } from '../../dev/world/verifications';
import { movieHeaders, webmHeaders } from '../support/movie';

/**
 * What a MediaStore and its MediaVault must do together. `storeFor(uid)` is that person's store, and
 * `fileOf(content)` a file on their device. `admin` is an admin. `owner` and `friend` share the
 * conversations `talk` and `evidence`; `admin` has just read the second through `support.readEvidence`.
 * `support_owner` is the support chat of `owner`.
 */
export function mediaContract({ storeFor, fileOf, vault }) {
  const newKey = (folder, ending = 'jpg') => `${folder}/${randomUUID()}.${ending}`;
  const download = async (uid, key) =>
    Buffer.from(await (await fetch(await storeFor(uid).url(key))).arrayBuffer());
  const refusal = (work) =>
    work.then(
      () => null,
      ({ reason }) => reason,
    );
  async function upload(folder, content, ending) {
    const key = newKey(folder, ending);
    await storeFor(folder.split('/')[1]).upload(fileOf(content ?? (await plainPhoto())), key);
    return key;
  }

  test('an upload reports its progress, and other people can see it', async () => {
    const [photo, key, shares] = [await plainPhoto(), newKey('public/owner'), []];
    await storeFor('owner').upload(fileOf(photo), key, (share) => shares.push(share));
    expect(shares.at(-1)).toBe(1);
    expect(await download('stranger', key)).toEqual(photo);
    expect(await vault.describe(key)).toEqual({
      bytes: photo.length,
      contentType: 'image/jpeg',
      durationSeconds: null,
    });
  });

  test.each([
    ['public/owner', []],
    ['identity/owner', ['friend', 'stranger']],
    ['chat/owner/talk', ['admin', 'stranger']],
    ['chat/owner/evidence', ['stranger']],
    ['chat/owner/support_owner', ['friend', 'stranger']],
  ])('a file in %s is closed to %j and to anyone signed out', async (folder, refused) => {
    const key = await upload(folder);
    for (const uid of ['owner', 'admin', 'friend', 'stranger']) {
      if (refused.includes(uid)) expect(await refusal(storeFor(uid).url(key))).toBe('notAllowed');
      else expect(await download(uid, key)).toEqual(await plainPhoto());
    }
    expect(await refusal(storeFor(null).url(key))).toBe('signedOut');
  });

  test('only its owner writes or deletes a key', async () => {
    const key = await upload('public/owner');
    expect(await refusal(storeFor('admin').delete(key))).toBe('notAllowed');
    expect(
      await refusal(
        storeFor('stranger').upload(fileOf(await plainPhoto()), newKey('public/owner')),
      ),
    ).toBe('notAllowed');
    await storeFor('owner').delete(key);
    await storeFor('owner').delete(key);
    expect(await vault.describe(key)).toBeNull();
  });

  test("a sender can't delete a chat photo", async () => {
    const key = await upload('chat/owner/evidence');
    expect(await refusal(storeFor('owner').delete(key))).toBe('notAllowed');
    expect(await download('admin', key)).toEqual(await plainPhoto());
  });

  test.each([
    ['jpg', MAX_PHOTO_BYTES, 10],
    ['mp4', MAX_VIDEO_BYTES, 100],
  ])('an oversized %s is refused with its limit', async (ending, bytes, megabytes) => {
    await expect(upload('public/owner', Buffer.alloc(bytes + 1), ending)).rejects.toMatchObject({
      reason: 'fileTooLarge',
      details: { megabytes },
    });
  });

  test('content that is not what its name says is refused', async () => {
    for (const content of [
      Buffer.from('<html>Not a photo</html>'),
      Buffer.alloc(0),
      movieHeaders(5),
    ]) {
      expect(await refusal(upload('public/owner', content))).toBe('fileUnsupported');
    }
  });

  test("a video's length is read from the file, which can't be swapped afterwards", async () => {
    const key = await upload('public/owner', movieHeaders(42), 'mp4');
    const swap = () => refusal(storeFor('owner').upload(fileOf(movieHeaders(600)), key));
    await swap();
    expect(await vault.describe(key)).toMatchObject({
      contentType: 'video/mp4',
      durationSeconds: 42,
    });
    await storeFor('owner').delete(key);
    await swap();
    expect(await vault.describe(key)).toBeNull();
  });

  test("a WebM video's length is read too", async () => {
    const key = await upload('public/owner', webmHeaders(75), 'webm');
    expect(await vault.describe(key)).toMatchObject({
      contentType: 'video/webm',
      durationSeconds: 75,
    });
  });

  test('the vault lists the files under a prefix in key order, a page at a time', async () => {
    const prefix = `public/${randomUUID()}`;
    const keys = (await Promise.all([upload(prefix), upload(prefix), upload(prefix)])).sort();
    await upload('public/owner');
    const listKeys = async (startAfter) =>
      (await vault.list(`${prefix}/`, startAfter, 2)).map(({ key }) => key);
    expect(await listKeys('')).toEqual([keys[0], keys[1]]);
    expect(await listKeys(keys[1])).toEqual([keys[2]]);
    await vault.delete(keys[1]);
    expect(await listKeys('')).toEqual([keys[0], keys[2]]);
    expect(await listKeys(keys[1])).toEqual([keys[2]]);
  });

  test('a listed file has its upload time', async () => {
    const key = await upload('identity/owner');
    const [{ uploadedAtMs }] = await vault.list(key, '', 1);
    expect(Math.abs(Date.now() - uploadedAtMs)).toBeLessThan(MINUTE);
  });

  test("the vault deletes all of one person's files, and nobody else's", async () => {
    const [own, papers, others] = await Promise.all([
      upload('public/friend'),
      upload('identity/friend'),
      upload('public/owner'),
    ]);
    const url = await storeFor('stranger').url(own);
    await vault.deleteAllOf('friend');
    expect((await fetch(url)).ok).toBe(false);
    expect(await vault.describe(papers)).toBeNull();
    expect(await vault.describe(others)).not.toBeNull();
  });
}
