import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'com.amberline.app.sign-in';

export const keychain = {
  // Android can lose the key that an entry was sealed with. Signing in again is the remedy.
  read: () =>
    getGenericPassword({ service }).then(
      entry => (entry ? entry.password : null),
      () => null,
    ),
  write: secret =>
    setGenericPassword('amberline', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  clear: () => resetGenericPassword({ service }),
};
