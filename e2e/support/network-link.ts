import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { listenOnFreePort, LOOPBACK_HOST } from '../../dev/loopback';

/** `down` resets every connection; `stalled` keeps connections open and discards their data. */
export type LinkState = 'up' | 'down' | 'stalled';

export interface NetworkLink {
  apiUrl: string;
  setState(state: LinkState): void;
  stop(): Promise<void>;
}

/**
 * Starts a TCP proxy between one device and the server. Unlike the browser's offline mode, it also
 * ends open WebSockets, and lets the app itself load while the device is offline.
 */
export async function startNetworkLink(serverUrl: string): Promise<NetworkLink> {
  const serverPort = Number(new URL(serverUrl).port);
  const sockets = new Set<Socket>();
  let state: LinkState = 'up';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => state === 'up' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  const proxy = createServer({ noDelay: true }, (deviceSocket) => {
    if (state === 'down') {
      deviceSocket.destroy();
      return;
    }
    const serverSocket = connect({ host: LOOPBACK_HOST, port: serverPort, noDelay: true });
    forwardData(deviceSocket, serverSocket);
    forwardData(serverSocket, deviceSocket);
  });
  const port = await listenOnFreePort(proxy);

  return {
    apiUrl: `http://${LOOPBACK_HOST}:${port}`,
    setState(nextState) {
      // A connection that has lost data cannot continue.
      if (nextState === 'down' || state === 'stalled') {
        destroySockets();
      }
      state = nextState;
    },
    async stop() {
      proxy.close();
      destroySockets();
      await once(proxy, 'close');
    },
  };
}
