import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '@/shared/services';

const TOKEN_KEY = 'centrespot.token';

// The event comes from another tab that signed in or out. Reloading drops this tab's user.
window.addEventListener('storage', ({ key }) => {
  if (key === TOKEN_KEY) window.location.reload();
});

export const tokenStore: TokenStore = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
