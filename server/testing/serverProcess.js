import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** The real server in a process of its own, on the database that `env` names. `kill` gives it no time to tidy up. */
export async function serverProcess(env) {
  const { DATABASE_URL, PUBLIC_URL, ...inherited } = process.env;
  const settings = { ...inherited, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error', ...env };
  // Relative to the project's root, where tests run: jest has no import.meta.
  const child = spawn(process.execPath, ['server/cli.js'], { env: settings, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const [output] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(output)?.[0];
  if (!url) throw new Error('The server ended before it was ready.');
  return { url, kill: () => (child.kill('SIGKILL'), exited) };
}
