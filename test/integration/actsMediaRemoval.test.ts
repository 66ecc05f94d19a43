import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addEvent } from '../../dev/world/events';
import { addFile } from '../../dev/world/verifications';
import { list, load } from '../../server/src/core/read';
import { bookingScene } from '../support/bookingScene';

async function addPhoto(world, actId) {
  const key = await addFile(world, actId, 'public');
  const thumbKey = await addFile(world, actId, 'public');
  const { mediaId } = await world.call(actId, 'acts', 'addMedia', {
    requestKey: randomUUID(),
    key,
    thumbKey,
  });
  return { thumbKey, remove: () => world.call(actId, 'acts', 'removeMedia', { mediaId }) };
}

async function createSceneWithPhotos() {
  const scene = await bookingScene();
  const cover = await addPhoto(scene.world, scene.act.id);
  const secondPhoto = await addPhoto(scene.world, scene.act.id);
  return { ...scene, cover, secondPhoto };
}

describe.concurrent('after the cover photo is deleted', () => {
  test('a booking shows the next cover', async () => {
    const { book, reload, cover, secondPhoto } = await createSceneWithPhotos();
    const booking = await book('paid');

    await cover.remove();

    expect((await reload(booking)).actThumbKey).toBe(secondPhoto.thumbKey);
  });

  test('a booking has no picture if no photo is left', async () => {
    const { book, reload, cover, secondPhoto } = await createSceneWithPhotos();
    const booking = await book('requested');

    await secondPhoto.remove();
    await cover.remove();

    expect((await reload(booking)).actThumbKey).toBeNull();
  });

  test('a conversation shows the next cover', async () => {
    const { world, act, customer, cover, secondPhoto } = await createSceneWithPhotos();
    const { conversationId } = await world.call(customer.id, 'chat', 'open', { actId: act.id });

    await cover.remove();

    const { people } = await load(world.collection('conversations').doc(conversationId));
    expect(people[act.id].pictureKey).toBe(secondPhoto.thumbKey);
  });

  test('a lineup invitation shows the next cover', async () => {
    const { world, act, cover, secondPhoto } = await createSceneWithPhotos();
    const event = await addEvent(world);
    await world.call(event.promoterId, 'events', 'invite', { eventId: event.id, actId: act.id });

    await cover.remove();

    expect(await list(world.collection('lineupInvitations'))).toMatchObject([
      { thumbKey: secondPhoto.thumbKey },
    ]);
  });

  test("an ended event's lineup shows the next cover", async () => {
    const { world, act, cover, secondPhoto } = await createSceneWithPhotos();
    const event = await addEvent(world, {
      status: 'ended',
      lineupIds: [act.id],
      lineup: [
        {
          entertainerId: act.id,
          stageName: act.stageName,
          thumbKey: cover.thumbKey,
          joinedBy: 'invitation',
        },
      ],
    });

    await cover.remove();

    const { lineup } = await load(world.collection('events').doc(event.id));
    expect(lineup).toMatchObject([{ thumbKey: secondPhoto.thumbKey }]);
  });
});
