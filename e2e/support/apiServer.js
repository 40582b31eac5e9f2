import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';

import getPort, { portNumbers } from 'get-port';
import waitOn from 'wait-on';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');

const START_TIMEOUT_MS = 150_000;
// A port is unbound until the server has started. Each worker process therefore has its own ports,
// below the range from which the operating system assigns those of mail sinks and previews.
const PORT_COUNT = 20;
const FIRST_PORT = 12_000 + (process.pid % 1000) * PORT_COUNT;

/** The development server, on a free port and a temporary data directory. */
export class ApiServer {
  log = '';
  #process;
  #exit;

  static async create({ hasSampleData }) {
    const server = new ApiServer();
    server.hasSampleData = hasSampleData;
    server.port = await getPort({
      host: '127.0.0.1',
      port: portNumbers(FIRST_PORT, FIRST_PORT + PORT_COUNT - 1),
    });
    server.url = `http://127.0.0.1:${server.port}`;
    server.dataDirectory = await fs.mkdtemp(
      path.join(process.env.E2E_TEMPORARY_DIRECTORY, 'data-'),
    );
    return server;
  }

  async start() {
    const args = ['-m', 'dev', '--port', this.port, '--data-directory', this.dataDirectory];
    const seedFlag = this.hasSampleData ? '--seed' : '--no-seed';
    this.#process = spawn(process.env.E2E_PYTHON, [...args, seedFlag], {
      cwd: SERVER_DIRECTORY,
      // Container images often disable the bytecode cache, which triples the time of each start.
      env: { ...process.env, PYTHONDONTWRITEBYTECODE: '' },
    });
    for (const stream of [this.#process.stdout, this.#process.stderr]) {
      stream.on('data', (chunk) => {
        this.log += chunk;
      });
    }
    this.#exit = once(this.#process, 'close');

    await Promise.race([
      waitOn({
        resources: [`tcp:127.0.0.1:${this.port}`],
        interval: 50,
        window: 0,
        timeout: START_TIMEOUT_MS,
      }),
      this.#exit.then(([exitCode]) => {
        throw new Error(`The API server exited with code ${exitCode}:\n${this.log}`);
      }),
    ]);
  }

  /** Kills the process. `start` then resumes on the same port and data. */
  async stop() {
    this.#process.kill('SIGKILL');
    await this.#exit;
  }
}
