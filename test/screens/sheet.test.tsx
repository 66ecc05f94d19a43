import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';
import { Sheet, toast } from '../../client/src/components';
import { renderScreen } from './renderScreen';

function FilterSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)} />;
}

function SiblingSheets() {
  const [isFirstOpen, setIsFirstOpen] = useState(true);
  return (
    <>
      <Sheet title="Second" isOpen={!isFirstOpen} onClose={jest.fn()} />
      <Sheet title="First" isOpen={isFirstOpen} onClose={() => setIsFirstOpen(false)} />
    </>
  );
}

const getModals = () => screen.UNSAFE_queryAllByType(Modal);
const pressHardwareBack = () => fireEvent(getModals()[0], 'requestClose');

async function openSheet(component) {
  const navigation = renderScreen(component);
  await screen.findByLabelText('Close');
  return navigation;
}

test('the back button closes a sheet', async () => {
  await openSheet(FilterSheet);
  pressHardwareBack();
  expect(getModals()).toHaveLength(0);
});

test('a sheet is hidden while another screen covers its own', async () => {
  const navigation = await openSheet(FilterSheet);
  act(() => navigation.navigate('Next'));
  expect(getModals()).toHaveLength(0);
  act(() => navigation.goBack());
  expect(await screen.findByText('Filters')).toBeOnTheScreen();
});

test('a sheet is dismissed before its sibling is presented', async () => {
  await openSheet(SiblingSheets);
  pressHardwareBack();
  expect(getModals()).toHaveLength(0);
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

describe('a toast', () => {
  beforeEach(async () => {
    await openSheet(FilterSheet);
    act(() => toast.done('Saved'));
  });

  test('appears inside the open modal', () => {
    expect(within(getModals()[0]).getByText('Saved')).toBeOnTheScreen();
  });

  test('stays when the sheet closes', () => {
    pressHardwareBack();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('is not replaced by a push', () => {
    act(() => toast.news('Refund sent', '$25.00 went back.', jest.fn()));
    expect(screen.queryByText('Refund sent')).toBeNull();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });
});
