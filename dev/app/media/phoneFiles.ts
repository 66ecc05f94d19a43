import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles } from './createLocalMediaStore';

const getCopiesDirectory = (): Directory => new Directory(Paths.document, 'media');
const getCopy = (key: string): File => new File(getCopiesDirectory(), key.replaceAll('/', '.'));

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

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
    async save({ uri }, key) {
      getCopiesDirectory().create({ idempotent: true });
      await new File(uri).copy(getCopy(key), { overwrite: true });
    },
    find: (key) => (getCopy(key).exists ? getCopy(key).uri : null),
    delete: (key) => deleteIfExists(getCopy(key)),
    clear: () => deleteIfExists(getCopiesDirectory()),
  },
};
