import { screen } from '@testing-library/react-native';
import { launchApp, receivePush } from './app';
import { sample } from './recordedFirebase';

const TICKETS_PATH = `/tickets/${sample.event.id}`;
const PUSH = { title: 'Tickets ready', body: '1 × General', path: TICKETS_PATH, wasOpened: false };

test('a push is shown as a toast over an unrelated screen', async () => {
  launchApp('customer', `/bookings/${sample.bookings.accepted.id}`);
  await screen.findByLabelText('Pay $220.00');
  receivePush(PUSH);
  expect(screen.getByText(PUSH.title)).toBeOnTheScreen();
});

test.each([
  ['its own screen', TICKETS_PATH, 'Directions'],
  ["an order's confirmation", `/orders/${sample.tickets.valid.orderId}`, 'You’re going!'],
])('a push about tickets is not shown over %s', async (_description, path, expectedText) => {
  launchApp('customer', path);
  await screen.findByText(expectedText);
  receivePush(PUSH);
  expect(screen.queryByText(PUSH.title)).toBeNull();
});
