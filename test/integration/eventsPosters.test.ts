import { DAY } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addFile } from '../../dev/world/verifications';
import { promote } from '../support/events';
import { newWorld } from '../support/world';

test('a poster that a duplicate shares is deleted with the last of the two events', async () => {
  // The vault stamps uploads with the real time.
  const world = newWorld().at(new Date());
  const { event, act, edit } = await promote(world);
  const posterKey = await addFile(world, event.promoterId, 'public');
  await edit({ posterKey });
  const duplicate = await act('duplicate');
  async function listFilesAfterSweep() {
    world.advance(2 * DAY);
    await world.sweep();
    return world.standIns.media.keys();
  }

  await act('remove');
  expect(await listFilesAfterSweep()).toEqual([posterKey]);
  await act('remove', duplicate);
  expect(await listFilesAfterSweep()).toEqual([]);
});
