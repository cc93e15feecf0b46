import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/run.js';

/** The real server in its own process, on a free loopback port and an empty database. */
export async function launchServer({ env, command = [process.execPath, join(ROOT, 'server/cli.js')] } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'workout-timer-log-'));
  const { DATABASE_URL, PUBLIC_URL, ...inherited } = process.env;
  const settings = { ...inherited, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, ...env };
  const child = spawn(command[0], command.slice(1), { env: settings, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (address) resolve(address[0]);
    });
    exited.then(([code]) => reject(new Error(`The server ended with code ${code} before it was ready.`)), reject);
  });

  async function stop() {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }
  return { url, dataDir, pid: child.pid, stop };
}
