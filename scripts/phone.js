// Starts the server and Expo on this computer's network address, so that a phone on the same Wi-Fi finds both.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { installMissing } from './lib/install.js';
import { ROOT, toolEnv } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

// Docker and VPN adapters come with addresses too; a home or gym network is nearly always 192.168.x.x.
function networkAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

const host = process.env.HOST ?? networkAddress();
if (!host) {
  console.error('This computer is on no network. Join the same Wi-Fi as the phone, or set HOST to its address.');
  process.exit(1);
}
const url = process.env.PUBLIC_URL ?? `http://${host}:${process.env.PORT ?? 8787}`;

installMissing();
await buildWebIfStale();

const env = toolEnv({ HOST: host, PUBLIC_URL: url, EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host });
const children = [
  spawn(process.execPath, ['server/cli.js'], { cwd: ROOT, env, stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)], {
    cwd: ROOT,
    env,
    stdio: 'inherit',
  }),
];

const stopBoth = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code;
    stopBoth();
  });
}
