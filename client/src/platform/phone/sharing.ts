import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingPlatform } from '../types/sharing';
import { EXPORT_DIRECTORY } from './temporaryFiles';

export const sharing: SharingPlatform = {
  async shareLink({ title, url }) {
    // Android drops `url`, so the link travels in the message.
    await Share.share({ title, message: `${title}\n${url}` });
    return 'shared';
  },
  async saveFile({ name, contentType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: contentType });
  },
};
