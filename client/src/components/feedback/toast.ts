import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { errorText } from '../../locales/format';

let visibleToast: ToastShowParams | null = null;

function showToast(params: ToastShowParams): void {
  visibleToast = params;
  Toast.show({
    ...params,
    onHide() {
      if (visibleToast === params) visibleToast = null;
    },
  });
}

/** Shows the visible toast again, after its host was unmounted with a sheet. */
export function restoreToast(): void {
  if (visibleToast) showToast(visibleToast);
}

export const toast = {
  done: (text1: string): void => showToast({ type: 'success', text1 }),
  info: (text1: string): void => showToast({ type: 'info', text1 }),
  news(text1: string, text2: string, onPress: () => void): void {
    // A push must not replace the result of the user's own action. It stays in the notification list.
    if (visibleToast && visibleToast.type !== 'info') return;
    showToast({ type: 'info', text1, text2, props: { onPress } });
  },
  refusal: (error: unknown): void =>
    showToast({ type: 'error', text1: errorText(error), visibilityTime: 6000 }),
};
