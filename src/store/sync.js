import { create } from 'zustand';

import { MINUTE } from '../../rules/time.js';
import { aloneAmongTabs } from '../services/tabs.js';
import { notifyError } from './notices.js';
import { useSession } from './session.js';
import { learner } from './wallet.js';

const FIRST_WAIT = 2000;
const LONGEST_WAIT = 5 * MINUTE;

/** `failures` counts the uploads that have failed in a row. */
export const useSync = create(() => ({ failures: 0 }));

let running = null;
let isWantedAgain = false;
let retryTimer;

async function drainUntilSettled() {
  do {
    isWantedAgain = false;
    try {
      await aloneAmongTabs(learner().drain);
      useSync.setState({ failures: 0 });
    } catch (error) {
      const { failures } = useSync.getState();
      if (error.code === 'storage_full') notifyError(error);
      useSync.setState({ failures: failures + 1 });
      // The jitter keeps a whole classroom from coming back at the same instant.
      const wait = Math.min(FIRST_WAIT * 2 ** failures, LONGEST_WAIT) * (0.5 + Math.random() / 2);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(syncNow, wait);
    }
  } while (isWantedAgain && useSession.getState().token);
  running = null;
}

/** Uploads what is waiting and takes in the server's snapshot. Never throws: a failure is tried again with back-off. */
export function syncNow() {
  clearTimeout(retryTimer);
  if (!useSession.getState().token) return Promise.resolve();
  isWantedAgain = true;
  running ??= drainUntilSettled();
  return running;
}

export function stopSyncing() {
  clearTimeout(retryTimer);
  useSync.setState({ failures: 0 });
}
