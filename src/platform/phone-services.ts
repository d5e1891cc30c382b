import { getRandomValues } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';

import { observeConnectivity } from './connectivity';
import { createExpoNotifier } from './expo-notifier';
import { observeForeground } from './foreground';
import { openPhoneDatabase } from './phone-database';
import { secureTokenStore } from './secure-token-store';
import type { Services } from './services';
import { TimePicker } from './time-picker';

export function createPhoneServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it, or start Metro with "npm run dev".');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    openDatabase: openPhoneDatabase,
    tokenStore: secureTokenStore,
    notifier: createExpoNotifier(),
    isConnected: observeConnectivity(),
    isForeground: observeForeground(),
    fetch: (request) => fetch(request),
    openSocket: (url) => new WebSocket(url),
    getTime: () => Date.now(),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    async shareText(text) {
      await Share.share({ message: text });
    },
    openSystemSettings: openSettings,
    TimePicker,
  };
}
