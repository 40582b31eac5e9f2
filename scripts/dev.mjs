// Starts the API with its mail sink, Metro and the browser preview. Usage: dev.mjs [--host ADDRESS]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import getPort from 'get-port';
import waitOn from 'wait-on';

import { API_PORT, METRO_PORT, PREVIEW_PORT } from '../dev/ports.mjs';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkServerPackages() {
  const { error, status } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import aiosmtpd, teeyori'],
    { cwd: 'server' },
  );
  if (error) {
    exitWithError('Poetry is not on PATH. Install Poetry 2: https://python-poetry.org/docs/');
  }
  if (status !== 0) {
    exitWithError(
      "The server's packages are missing. With Python 3.11 or later, run: poetry -P server install",
    );
  }
}

async function checkPorts() {
  for (const [name, port] of Object.entries({ API_PORT, METRO_PORT, PREVIEW_PORT })) {
    if ((await getPort({ port })) !== port) {
      exitWithError(`Port ${port} is in use. Stop the process that listens on it, or set ${name}.`);
    }
  }
}

async function printUrlsWhenReady() {
  await waitOn({
    resources: [API_PORT, METRO_PORT, PREVIEW_PORT].map((port) => `tcp:localhost:${port}`),
  });
  console.log(`
  Teeyori is running. Press Ctrl-C to stop it.

  App preview        http://localhost:${PREVIEW_PORT}/
  Moderator console  http://localhost:${API_PORT}/console/
  Test logins        dev/README.md
`);
}

const { host } = parseArgs({ options: { host: { type: 'string', default: '127.0.0.1' } } }).values;

checkServerPackages();
await checkPorts();

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `poetry run python -m dev --host ${host} --port ${API_PORT}`,
      cwd: 'server',
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${host} --port ${METRO_PORT}`,
    },
    { name: 'preview', command: `vite dev/preview --logLevel warn --host ${host}` },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

printUrlsWhenReady();
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
