import { cookies } from 'react-native-webview';

export default {
  clearAllStores: async () => {
    cookies.clear();
    return true;
  },
};
