import { File, Paths } from 'expo-file-system';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { session } from '../../client/src/platform/phone/session';
import { sharing } from '../../client/src/platform/phone/sharing';
import { phoneFiles } from '../../dev/app/media/phoneFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedPhoto(directory) {
  const file = new File(Paths.cache, directory, 'photo.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write('pixels');
  return file;
}

async function exportOrders() {
  await sharing.saveFile({ name: 'orders.csv', contentType: 'text/csv', text: 'Sam Carter' });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('the session', () => {
  test('is stored under a key that the secure store accepts', async () => {
    await session.persistence.setItem('firebase:authUser:key:[DEFAULT]', 'token');
    expect(setItemAsync.mock.lastCall[0]).toBe('firebase_authUser_key__DEFAULT_');
  });

  test('is readable while the phone is locked', async () => {
    await session.persistence.setItem('key', 'token');
    expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlock' });
  });
});

test('an export is passed to the share sheet as a file', async () => {
  expect(await (await exportOrders()).text()).toBe('Sam Carter');
});

test('picked photos, resized photos and exports are deleted as temporary files', async () => {
  const files = [
    createCachedPhoto('ImagePicker'),
    createCachedPhoto('ImageManipulator'),
    await exportOrders(),
  ];
  session.deleteTemporaryFiles();
  expect(files.filter(({ exists }) => exists)).toEqual([]);
});

describe("the local media store's copy of an upload", () => {
  const { copies } = phoneFiles;
  const key = 'public/sam/photo.jpg';

  beforeEach(() => copies.save(createCachedPhoto('ImagePicker'), key));

  test('is found by its key', async () => {
    expect(await new File(copies.find(key)).text()).toBe('pixels');
  });

  test.each(['delete', 'clear'])('is gone after %s', (method) => {
    copies[method](key);
    expect(copies.find(key)).toBeNull();
  });
});
