import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { listenOnFreePort, LOOPBACK_HOST } from './loopback';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Writes a production build of the preview, unminified so that stack traces are readable. */
export async function exportPreview(): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

/** Serves the last export on a free loopback port. */
export async function servePreview(): Promise<PreviewServer> {
  const httpServer = createServer(sirv(OUTPUT_DIRECTORY, { single: true, etag: true }));
  const port = await listenOnFreePort(httpServer);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
