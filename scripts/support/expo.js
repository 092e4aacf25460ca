import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Headless keeps Expo from downloading its debugger and from broadcasting on the network. Its QR code and keys remain.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_WEB_SETUP: '0',
};

/** Starts Expo's command line on this terminal, with no account, no telemetry and no need of the internet. */
export const startExpo = (args, env) =>
  spawn(process.execPath, [CLI, ...args], {
    stdio: 'inherit',
    env: { ...SELF_CONTAINED, ...process.env, ...env },
  });

export async function runExpo(args, env) {
  const [status] = await once(startExpo(args, env), 'exit');
  if (status !== 0) throw new Error(`expo ${args[0]} failed.`);
}
