import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './services';

// One entry holds all tokens, so that they are replaced atomically.
const TOKENS_KEY = 'tokens';

// The default, WHEN_UNLOCKED, would hide the tokens from a background sync on a locked iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureTokenStore: TokenStore = {
  async read() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  write: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
