import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Screen, Sheet } from '../../client/src/components';
import { INSETS, renderScreen } from './renderScreen';

const WINDOW_HEIGHT = 850;
const KEYBOARD_HEIGHT = 330;

const footer = <View testID="footer" />;
const FormScreen = () => <Screen footer={footer} />;
const FormSheet = () => <Sheet isOpen title="Price" footer={footer} onClose={jest.fn()} />;

async function showKeyboard() {
  await screen.findByTestId('footer');
  const layout = { y: 0, height: WINDOW_HEIGHT };
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const [container] = screen.UNSAFE_getByType(KeyboardAvoidingView).children;
  await act(async () => {
    await container.props.onLayout({ persist() {}, nativeEvent: { layout } });
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });
}

function sumPaddingBelow(element) {
  if (!element) return 0;
  const style = typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  return (style?.paddingBottom ?? 0) + sumPaddingBelow(element.parent);
}

describe.each([
  ['screen', FormScreen],
  ['sheet', FormSheet],
])("a %s's footer", (_name, component) => {
  test('clears the home indicator', async () => {
    renderScreen(component);
    expect(sumPaddingBelow(await screen.findByTestId('footer'))).toBe(INSETS.bottom);
  });

  test('sits 16 points above the keyboard', async () => {
    renderScreen(component);
    await showKeyboard();
    expect(sumPaddingBelow(screen.getByTestId('footer'))).toBe(KEYBOARD_HEIGHT + 16);
  });
});

test('opening a sheet dismisses the keyboard', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderScreen(FormSheet);
  expect(dismiss).toHaveBeenCalled();
});

describe('a focused input', () => {
  const createElementAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });

  async function focusInput({ inputBottom, viewportBottom, scrollOffset }) {
    renderScreen(FormScreen);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    scrollView.instance.getNativeScrollRef.mockReturnValue(createElementAt(viewportBottom));
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });
    fireEvent(scrollView, 'focus', { target: createElementAt(inputBottom), stopPropagation() {} });
    await showKeyboard();
    return scrollView.instance;
  }

  test('is scrolled 40 points clear of the keyboard', async () => {
    const { scrollTo } = await focusInput({
      inputBottom: 600,
      viewportBottom: 450,
      scrollOffset: 20,
    });
    expect(scrollTo).toHaveBeenCalledWith({ y: 20 + 150 + 40 });
  });

  test('is not scrolled when it is already visible', async () => {
    const { scrollTo } = await focusInput({
      inputBottom: 300,
      viewportBottom: 450,
      scrollOffset: 20,
    });
    expect(scrollTo).not.toHaveBeenCalled();
  });
});
