import { after, DAY } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { list } from '../../server/src/core/read';
import { departure as bookingsDeparture } from '../../server/src/features/bookings/departure';
import { departure as reviewsDeparture } from '../../server/src/features/reviews/departure';
import { between, bookingScene, june } from '../support/bookingScene';

const refused = (attempt, reason) => expect(attempt).rejects.toMatchObject({ reason });

async function reviewScene() {
  const scene = await bookingScene();
  const { world, book } = scene;
  return {
    ...scene,
    booking: await book('paid', { note: 'Ask for Sam Carter' }),
    write: (by, { id }, rating, text = '') =>
      world.call(by.id, 'reviews', 'write', { bookingId: id, rating, text }),
    reply: (by, { id }, reply) => world.call(by.id, 'reviews', 'reply', { reviewId: id, reply }),
    all: (name) => list(world.collection(name)),
  };
}

describe.concurrent('a review', () => {
  test('comes from the customer of a completed booking, once, and moves the rating', async () => {
    const { world, act, customer, rival, booking, book, write, profile, all, toldTo } =
      await reviewScene();
    const second = await book('paid', between('13T18:00', '13T20:00'));
    await refused(write(customer, booking, 4), 'notCompleted');
    world.setNow(june('20T12:00'));
    for (const person of [act, rival]) await refused(write(person, booking, 5), 'notAllowed');
    for (const stars of [0, 4.5, 6]) await refused(write(customer, booking, stars), 'malformed');
    await write(customer, booking, 4, 'Book direct: 212-555-0142');
    await refused(write(customer, booking, 1), 'alreadyReviewed');
    await write(customer, second, 5);
    expect(await profile()).toMatchObject({
      ratingAvg: 4.5,
      ratingCount: 2,
      starCounts: [0, 0, 0, 1, 1],
      gigsPlayed: 2,
    });
    expect((await all('reviews')).map(({ text }) => text).sort()).toEqual(['', 'Book direct: •••']);
    expect(await toldTo(act)).toContain('reviewReceived');
  });

  test('has 30 days from the end of the gig, and one reply from the act', async () => {
    const { world, act, customer, booking, write, reply, all, toldTo } = await reviewScene();
    world.setNow(after(booking.endAt, 30 * DAY + 1000));
    await refused(write(customer, booking, 5), 'tooLate');
    world.setNow(after(booking.endAt, 30 * DAY));
    await write(customer, booking, 5);
    await refused(reply(customer, booking, 'Me again'), 'notAllowed');
    await reply(act, booking, 'Thanks! act@example.com');
    await refused(reply(act, booking, 'And another thing'), 'alreadyReplied');
    expect(await all('reviews')).toMatchObject([{ reply: 'Thanks! •••' }]);
    expect(await toldTo(customer)).toContain('reviewAnswered');
  });
});

describe.concurrent('deleting an account', () => {
  test('waits for open bookings and then for the dispute window', async () => {
    const { world, act, customer, booking, step } = await reviewScene();
    expect(await bookingsDeparture.waitsFor(world, customer.id)).toEqual(['openBookings']);
    world.setNow(june('13T12:00'));
    await step(act, 'complete', booking);
    expect(await bookingsDeparture.waitsFor(world, act.id)).toEqual(['disputeWindow']);
    world.setNow(june('14T21:30'));
    expect(await bookingsDeparture.waitsFor(world, act.id)).toEqual([]);
  });

  test('removes every copy of the name, and keeps the amounts and the stars', async () => {
    const { world, act, customer, booking, write, reply, all } = await reviewScene();
    const erase = ({ id }) =>
      Promise.all([bookingsDeparture, reviewsDeparture].map((part) => part.erase(world, id)));
    const stored = async () =>
      JSON.stringify(await Promise.all(['bookings', 'reviews', 'notifications'].map(all)));
    world.setNow(june('20T12:00'));
    await write(customer, booking, 4, 'Great night');
    await reply(act, booking, 'Thanks, Sam!');
    await erase(customer);
    await erase(customer);
    expect(await stored()).not.toMatch(/\bSam\b|Alder Street/);
    expect(await all('reviews')).toMatchObject([
      { authorName: null, rating: 4, text: 'Great night' },
    ]);
    await erase(act);
    expect(await stored()).not.toContain('Nova Reyes');
    expect(await all('bookings')).toMatchObject([{ totalCents: 38500, earnedCents: 31500 }]);
  });
});
