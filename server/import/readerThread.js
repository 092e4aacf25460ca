import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { FileRefusal } from './problems.js';

const resourceLimits = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 512 };

/** `readImport` on a thread of its own, so that learners are served meanwhile and the memory is given back after. */
export async function readImportInThread(bytes, choices) {
  const workerData = { bytes, choices: { ...choices } };
  // A small buffer is a slice of a shared pool, which cannot be handed over.
  const transferList = bytes.length > Buffer.poolSize ? [bytes.buffer] : [];
  const worker = new Worker(new URL('./readerWorker.js', import.meta.url), {
    workerData,
    transferList,
    resourceLimits,
  });
  let reply;
  worker.once('message', (message) => (reply = message));
  try {
    await once(worker, 'exit');
  } catch (error) {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new FileRefusal('not_a_spreadsheet') : error;
  }
  if (reply.problem) throw new FileRefusal(reply.problem.code, reply.problem);
  return reply.file;
}
