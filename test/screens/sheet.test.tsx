import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';
import { Sheet, toast } from '../../client/src/components';
import { renderScreen } from './renderScreen';

function FilterSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)} />;
}

const getModals = () => screen.UNSAFE_queryAllByType(Modal);
const pressHardwareBack = () => fireEvent(getModals()[0], 'requestClose');

test('the back button closes a sheet', () => {
  renderScreen(FilterSheet);
  pressHardwareBack();
  expect(getModals()).toHaveLength(0);
});

test('a sheet is hidden while another screen covers its own', () => {
  const navigation = renderScreen(FilterSheet);
  act(() => navigation.navigate('Next'));
  expect(getModals()).toHaveLength(0);
  act(() => navigation.goBack());
  expect(getModals()).toHaveLength(1);
});

test('a sheet is dismissed one commit before its sibling is presented', () => {
  const onCommit = jest.fn();
  function SiblingSheets() {
    const [isFirstOpen, setIsFirstOpen] = useState(true);
    return (
      <Profiler id="sheets" onRender={onCommit}>
        <Sheet title="Second" isOpen={!isFirstOpen} onClose={jest.fn()} />
        <Sheet title="First" isOpen={isFirstOpen} onClose={() => setIsFirstOpen(false)} />
      </Profiler>
    );
  }
  renderScreen(SiblingSheets);
  const modalCounts = new Set();
  onCommit.mockImplementation(() => modalCounts.add(getModals().length));
  pressHardwareBack();
  expect([...modalCounts]).toEqual([0, 1]);
});

describe('a toast', () => {
  beforeEach(() => {
    renderScreen(FilterSheet);
    act(() => toast.done('Saved'));
  });

  test('appears inside the open modal', () => {
    expect(within(getModals()[0]).getByText('Saved')).toBeOnTheScreen();
  });

  test('stays when the sheet closes', () => {
    pressHardwareBack();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });
});
