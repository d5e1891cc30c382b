import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';
import type { TestUser } from './test-user.js';

/** Opens the user's WebSocket, and records its messages until the test ends. */
export async function openSocket(user: TestUser, options?: ClientOptions) {
  const socket = new WebSocket(`${user.server.url}/ws?token=${user.accessToken}`, options);
  const messages: unknown[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return { socket, messages, closeCode };
}
