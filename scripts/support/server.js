import { createInterface } from 'node:readline';

/** The address that a `serve` process prints once it is listening, or null if it ends first. Its output is passed on. */
export const addressOf = (server) =>
  new Promise((resolve) => {
    const lines = createInterface({ input: server.stdout });
    lines.on('line', (line) => {
      console.log(line);
      const address = line.match(/ is at (http\S+)$/)?.[1];
      if (address) resolve(new URL(address));
    });
    lines.on('close', () => resolve(null));
  });
