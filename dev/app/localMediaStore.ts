import { Platform } from 'react-native';
import { firebase } from './firebase';
import { browserFiles } from './media/browserFiles';
import { createLocalMediaStore } from './media/createLocalMediaStore';
import { phoneFiles } from './media/phoneFiles';
import { stack } from './stack';

const device = Platform.OS === 'web' ? browserFiles : phoneFiles;

firebase.auth.onAuthStateChanged((user) => {
  if (!user) device.copies?.clear();
});

export const localMediaStore = createLocalMediaStore({
  serverUrl: stack.url('standIns'),
  device,
  currentUser: () => firebase.auth.currentUser,
});
