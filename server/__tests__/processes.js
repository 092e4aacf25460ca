import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { CLI } from './helpers.js';

/** Runs `serve` on a free loopback port, and gives `{ url, pid, output(), stop(signal) }`. `stop` gives the exit code. */
export async function spawnServer(env, args = []) {
  const child = spawn(process.execPath, [CLI, 'serve', ...args], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      const address = /is at (\S+)\n/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, output: () => output, stop };
}

/** One JSON call over HTTP, giving `{ status, body }`. It is a POST when there is a body. */
export async function request(url, { token, body, method = body ? 'POST' : 'GET', headers } = {}) {
  const reply = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body: body && JSON.stringify(body),
  });
  return { status: reply.status, body: await reply.json() };
}
