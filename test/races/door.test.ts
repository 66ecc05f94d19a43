import { expect, test } from 'vitest';
import { scanAtDoor } from '../../dev/world/door';
import { addSoldNight, headCount } from '../support/sales';
import { newWorld } from '../support/world';

test.each([
  ['one server', (world) => world],
  // A world with its own clock has its own queue, as another instance would.
  ['two servers', (world) => world.at(world.now())],
])('two doors at once admit one, on %s', async (_name, secondServer) => {
  const { world, event, ticket } = await addSoldNight(newWorld());
  const scans = await Promise.all(
    [world, secondServer(world)].map((server) => scanAtDoor(server, event, ticket.code)),
  );
  expect(scans.map(({ outcome }) => outcome).sort()).toEqual(['admitted', 'alreadyIn']);
  expect((await headCount(world, event)).admitted).toBe(1);
});

test('a flood of bad codes holds up no good one', async () => {
  const { world, event, ticket } = await addSoldNight(newWorld());
  await Promise.all(
    Array.from({ length: 40 }, (_, index) => scanAtDoor(world, event, `AAAAAA${index + 10}`)),
  );
  expect((await scanAtDoor(world, event, ticket.code)).outcome).toBe('admitted');
});
