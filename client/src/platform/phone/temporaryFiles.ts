import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY = 'Exports';

// expo-image-picker and expo-image-manipulator never delete their copies, ID photos included.
const CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', EXPORT_DIRECTORY];

export function deleteTemporaryFiles(): void {
  for (const name of CACHE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
