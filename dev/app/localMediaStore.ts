import { Platform } from 'react-native';
import { firebase } from './firebase';
import { browserFiles } from './media/browserFiles';
import { createLocalMediaStore } from './media/createLocalMediaStore';
import { phoneFiles } from './media/phoneFiles';
import { stack } from './stack';

export const localMediaStore = createLocalMediaStore({
  serverUrl: stack.url('standIns'),
  device: Platform.OS === 'web' ? browserFiles : phoneFiles,
  currentUser: () => firebase.auth.currentUser,
});
