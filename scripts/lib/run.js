import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const toolEnv = (extra = {}) => ({
  ...process.env,
  PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH,
  EXPO_NO_TELEMETRY: '1',
  ...extra,
});

/** Runs a tool of the project with its output shown, and ends this process if it fails. */
export function run(command, args, { env, stdio = 'inherit' } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio,
    env: toolEnv(env),
    shell: process.platform === 'win32',
  });
  if (status === 0) return;
  console.error(`Failed: ${[command, ...args].join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}
