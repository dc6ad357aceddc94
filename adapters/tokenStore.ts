import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../platform/tokenStore';

const SERVICE = 'app.peaberry.session';
const USERNAME = 'token';

export const tokenStore: TokenStore = {
  loadToken: async () => {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  saveToken: async token => {
    await Keychain.setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Neither option prompts the user, and neither lets a backup carry the token to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  clearToken: async () => {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
