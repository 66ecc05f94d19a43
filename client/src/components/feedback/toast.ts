import Toast from 'react-native-toast-message';
import { errorText } from '../../locales/format';

export const toast = {
  done: (text1: string): void => Toast.show({ type: 'success', text1 }),
  news: (text1: string, text2?: string, onPress?: () => void): void =>
    Toast.show({ type: 'info', text1, text2, props: { onPress } }),
  refusal: (error: unknown): void =>
    Toast.show({ type: 'error', text1: errorText(error), visibilityTime: 6000 }),
};
