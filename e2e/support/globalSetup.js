import { execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { SERVER_DIRECTORY } from './apiServer';
import { buildPreview } from './previewServer';

/** Prepares what all workers share, and passes it to them through the environment. */
export default async function prepareRun() {
  process.env.E2E_PYTHON = execFileSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }).trim();

  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'teeyori-e2e-'));
  process.env.E2E_TEMPORARY_DIRECTORY = temporaryDirectory;
  await buildPreview();

  return () => fs.rm(temporaryDirectory, { recursive: true });
}
