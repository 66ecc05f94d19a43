import { expect, test } from 'vitest';
import { takingTurns } from './turns';

/** Items read `<group><key>`. */
async function served(...items) {
  const turns = [];
  const context = { now: () => new Date() };
  const take = takingTurns({
    size: 3,
    groupOf: (item) => item[0],
    keyOf: (item) => item,
    async run(_context, turn) {
      turns.push(turn.join(' '));
      if (turn.includes('a!')) throw new Error('Bad item');
      return turn.map((item) => item.toUpperCase());
    },
  });
  const answers = await Promise.all(
    items.map((item) => take({ ...context }, item).catch(() => 'failed')),
  );
  return { turns, answers };
}

test('the first goes alone, those who wait share turns, and groups do not wait for each other', async () => {
  expect(await served('a1', 'a2', 'a3', 'b1', 'a4', 'a5')).toEqual({
    turns: ['a1', 'b1', 'a2 a3 a4', 'a5'],
    answers: ['A1', 'A2', 'A3', 'B1', 'A4', 'A5'],
  });
});

test('a repeated key waits for the next turn', async () => {
  expect((await served('a1', 'a2', 'a2', 'a3')).turns).toEqual(['a1', 'a2 a3', 'a2']);
});

test('one bad item fails nobody else', async () => {
  expect((await served('a1', 'a2', 'a!', 'a3')).answers).toEqual(['A1', 'A2', 'failed', 'A3']);
});
