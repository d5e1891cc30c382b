import type { ComponentType } from 'react';

import type { Database } from '../db/database';
import type { Notifier } from '../notifications/notifier';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Resolves to null when no tokens are stored, and rejects when the storage cannot be read. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** A value that the operating system changes. `subscribe` returns the unsubscribe function. */
export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface TimePickerProps {
  isVisible: boolean;
  /** Local time as "HH:mm". */
  time: string;
  onChange(time: string): void;
  onDismiss(): void;
}

/** Everything that differs between a phone, the browser preview and tests. */
export interface Services {
  apiUrl: string;
  openDatabase(): Promise<Database>;
  tokenStore: TokenStore;
  notifier: Notifier;
  isConnected: Observable<boolean>;
  isForeground: Observable<boolean>;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string): WebSocket;
  /** Milliseconds since the Unix epoch, by the device's clock. */
  getTime(): number;
  getRandomBytes(byteCount: number): Uint8Array;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
}
