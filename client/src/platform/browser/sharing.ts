import { setStringAsync } from 'expo-clipboard';
import type { SharingPlatform } from '../types/sharing';

export const sharing: SharingPlatform = {
  async shareLink({ url }) {
    await setStringAsync(url);
    return 'copied';
  },
  async saveFile({ name, contentType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: contentType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
