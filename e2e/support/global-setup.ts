import { execFile } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { exportPreview } from '../../dev/preview-export';
import { SERVER_DIRECTORY } from '../../dev/server-environment';

export default async function buildPreviewAndServer(): Promise<void> {
  if (!process.env.SKIP_BUILD) {
    await Promise.all([exportPreview(), buildServerIfStale()]);
  }
}

async function buildServerIfStale(): Promise<void> {
  const buildTime = getModificationTime('dist/main.js');
  const isStale = readdirSync(path.join(SERVER_DIRECTORY, 'src'), {
    recursive: true,
    encoding: 'utf8',
  }).some((sourcePath) => getModificationTime(path.join('src', sourcePath)) > buildTime);
  if (isStale) {
    await promisify(execFile)('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
  }
}

function getModificationTime(serverPath: string): number {
  return statSync(path.join(SERVER_DIRECTORY, serverPath), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}
