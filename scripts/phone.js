// Serves the API to the local network and the app to Expo Go, until either stops.
//   npm run phone -- [--courses] [flags of expo start]
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startExpo } from './support/expo.js';
import { addressOf } from './support/server.js';

const flags = process.argv.slice(2);
const isForServer = (flag) => flag === '--courses';
const host = process.env.HOST || (flags.includes('--localhost') ? '127.0.0.1' : '0.0.0.0');

const children = [];
let isStopping = false;

function stopAll() {
  if (isStopping) return;
  isStopping = true;
  for (const child of children) child.kill();
}

function watch(child) {
  children.push(child);
  once(child, 'exit').then(([status]) => {
    if (!isStopping) process.exitCode = status ?? 1;
    stopAll();
  });
  return child;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAll);

const server = spawn(process.execPath, ['server/cli.js', 'serve', ...flags.filter(isForServer)], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, HOST: host },
});
const address = await addressOf(watch(server));

if (address && !isStopping) {
  if (host === '0.0.0.0') console.log('The API is open to your network, over plain http.');
  // The app takes the host from the address that it was loaded from, so it needs only the port.
  const env = { EXPO_PUBLIC_SERVER_PORT: address.port || '80' };
  watch(startExpo(['start', '--go', ...flags.filter((flag) => !isForServer(flag))], env));
}
