import { setStringAsync } from 'expo-clipboard';

import type { Observable, Services, TokenStore } from '../src/platform/services';
import { openPreviewDatabase } from './preview-database';
import { createPreviewNotifier } from './preview-notifier';
import { PreviewTimePicker } from './preview-time-picker';
import { STORAGE_KEYS } from './storage-keys';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';

const tokenStore: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(STORAGE_KEYS.tokens) ?? 'null'),
  write: async (tokens) => localStorage.setItem(STORAGE_KEYS.tokens, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEYS.tokens),
};

export function createPreviewServices(): Services {
  return {
    apiUrl: localStorage.getItem(STORAGE_KEYS.apiUrl) ?? DEFAULT_API_URL,
    openDatabase: openPreviewDatabase,
    tokenStore,
    notifier: createPreviewNotifier(),
    isConnected: observeEvents(window, ['online', 'offline'], () => navigator.onLine),
    isForeground: observeEvents(
      document,
      ['visibilitychange'],
      () => document.visibilityState === 'visible',
    ),
    fetch: (request) => fetch(request),
    openSocket: (url) => new WebSocket(url),
    getTime: () => Date.now(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    shareText,
    // A browser has no settings screen for the app.
    openSystemSettings: async () => {},
    TimePicker: PreviewTimePicker,
  };
}

function observeEvents<Value>(
  target: EventTarget,
  eventNames: string[],
  getValue: () => Value,
): Observable<Value> {
  return {
    get: getValue,
    subscribe(listener) {
      eventNames.forEach((eventName) => target.addEventListener(eventName, listener));
      return () => {
        eventNames.forEach((eventName) => target.removeEventListener(eventName, listener));
      };
    },
  };
}

async function shareText(text: string): Promise<void> {
  const sharedTexts: string[] = JSON.parse(localStorage.getItem(STORAGE_KEYS.sharedTexts) ?? '[]');
  localStorage.setItem(STORAGE_KEYS.sharedTexts, JSON.stringify([...sharedTexts, text]));
  await setStringAsync(text);
}
