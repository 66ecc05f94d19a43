import { act } from '@testing-library/react-native';
import { Alert, DeviceEventEmitter, Platform } from 'react-native';
import { Screen, useLeaveGuard } from '../../client/src/components';
import { renderScreen } from './renderScreen';

const pressHardwareBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

if (Platform.OS === 'android') {
  test("the back button calls a screen's onBack instead of leaving", () => {
    const onBack = jest.fn();
    const navigation = renderScreen(() => <Screen onBack={onBack} />);
    pressHardwareBack();
    expect(onBack).toHaveBeenCalledTimes(1);
    expect(navigation.getCurrentRoute().name).toBe('Subject');
  });

  test('the back button leaves a screen without onBack', () => {
    const navigation = renderScreen(() => <Screen />);
    pressHardwareBack();
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test("the back button ignores a covered screen's onBack", () => {
    const onBack = jest.fn();
    const navigation = renderScreen(() => <Screen onBack={onBack} />);
    act(() => navigation.navigate('Next'));
    pressHardwareBack();
    expect(onBack).not.toHaveBeenCalled();
    expect(navigation.getCurrentRoute().name).toBe('Subject');
  });
} else {
  test('onBack disables the back swipe', () => {
    const navigation = renderScreen(() => <Screen onBack={jest.fn()} />);
    expect(navigation.getCurrentOptions().gestureEnabled).toBe(false);
  });
}

describe('leaving unsaved input', () => {
  function DirtyForm() {
    useLeaveGuard(true);
    return <Screen />;
  }

  function attemptToLeave() {
    const alert = jest.spyOn(Alert, 'alert');
    const navigation = renderScreen(DirtyForm);
    act(() => navigation.goBack());
    const [, , buttons, options] = alert.mock.lastCall;
    return { navigation, buttons, options };
  }

  test.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Previous'],
  ])('%s in the alert ends on the route %s', async (label, expectedRoute) => {
    const { navigation, buttons } = attemptToLeave();
    await act(async () => buttons.find(({ text }) => text === label).onPress());
    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });

  test('a second back press opens no second alert', async () => {
    const { navigation, options } = attemptToLeave();
    act(() => navigation.goBack());
    await act(async () => options.onDismiss());
    expect(Alert.alert).toHaveBeenCalledTimes(1);
  });

  test('dismissing the alert keeps the form', async () => {
    const { navigation, options } = attemptToLeave();
    await act(async () => options.onDismiss());
    expect(navigation.getCurrentRoute().name).toBe('Subject');
  });
});
