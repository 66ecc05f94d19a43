import { screen } from '@testing-library/react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { routes } from '../../client/src/routes/features';
import { sampleVisits } from '../../dev/sample/visits';
import { launchApp } from './app';
import { sample } from './recordedFirebase';

const visits = sampleVisits(sample);

function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return node.children.flatMap(findStringsOutsideText);
}

test('every route has a visit', () => {
  expect(new Set(visits.map(([route]) => route))).toEqual(new Set(Object.keys(routes)));
});

// The console is for a browser, where Playwright opens it.
test.each(visits.filter(([route]) => route !== 'Admin'))(
  '%s renders, with nothing that only a browser supports',
  async (_route, person, path, expectedText) => {
    launchApp(person, path);
    expect(await screen.findAllByText(new RegExp(expectedText, 'i'))).not.toHaveLength(0);
    expect([...getWarnings().keys()]).toEqual([]);
    expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
  },
);

test("a class's theme color reaches the native view", async () => {
  launchApp('customer', `/bookings/${sample.bookings.accepted.id}`);
  expect(await screen.findByLabelText('Pay $220.00')).toHaveStyle({ backgroundColor: '#DE1A1A' });
});
