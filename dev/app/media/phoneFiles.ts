import { File, Paths } from 'expo-file-system';
import type { DeviceFiles } from './createLocalMediaStore';

const copyOf = (key: string): File => new File(Paths.document, `media-${key.replaceAll('/', '.')}`);

export const phoneFiles: DeviceFiles = {
  sizeOf: async ({ uri }) => new File(uri).size,
  async send({ uri }, { url, headers, onProgress }) {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return status;
  },
  copies: {
    keep: ({ uri }, key) => new File(uri).copy(copyOf(key), { overwrite: true }),
    find: (key) => (copyOf(key).exists ? copyOf(key).uri : null),
    drop(key) {
      if (copyOf(key).exists) copyOf(key).delete();
    },
  },
};
