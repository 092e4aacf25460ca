import { changedRecords } from '../../../rules/records.js';
import { clamp } from '../../../rules/time.js';
import { failure } from '../client.js';
import { BATCH_SIZE, exchange } from './upload.js';
import { queueOf } from './view.js';

// A refused refill or setting is dropped. Refused work is kept, since the server may have been restored from a backup.
const KEPT_TABLES = ['attempt', 'practice'];

function withProgress({ snapshot, records }, progress, { sentAt, receivedAt }) {
  const base = progress.isWhole ? { days: {}, records: {} } : { days: snapshot.days, records };
  const changed = changedRecords(base.records, progress);
  const days = Object.fromEntries(progress.dailyXp.map(({ date, ...day }) => [date, day]));
  return {
    snapshot: {
      wallet: progress.storedWallet,
      days: { ...base.days, ...days },
      profile: progress.profile,
      cursor: progress.cursor,
      serverTime: progress.serverTime,
      // The server read its clock at some point of the round trip, which lasts hours if the app is put to sleep in it.
      clockError: clamp(snapshot.clockError, sentAt - progress.serverTime, receivedAt - progress.serverTime),
    },
    records: progress.isWhole || Object.keys(changed).length ? { ...base.records, ...changed } : records,
    lessonIds: Object.keys(progress.isWhole ? { ...records, ...changed } : changed),
  };
}

/**
 * Makes `drain()`, which uploads the whole queue in order and takes in the server's snapshot, or throws and keeps the
 * rest. Run one at a time. `onRejected(item, code)` hears of each item when it is first refused.
 */
export function createDrain({ journal, vault, call, deviceNow, onRejected }) {
  const offeredIds = new Set();

  // The rest of a split batch must not go out after a sign-out, when it could carry another account's token.
  const callWhileOpen = (...request) => (journal.isClosed() ? Promise.reject(failure('offline')) : call(...request));

  // The queue comes first, so that whatever was sent before without a reply is always in the next batch too.
  function nextBatch() {
    const saved = journal.saved();
    const queue = queueOf(saved);
    const aside = saved.entries.filter((entry) => !queue.includes(entry) && !offeredIds.has(entry.item.id));
    return [...queue, ...aside].slice(0, BATCH_SIZE).map(({ item }) => item);
  }

  async function commit(items, { results, progress }, trip) {
    const saved = journal.saved();
    const { asideIds, doneIds: earlierIds } = saved.snapshot;
    const resultOf = (item) => results.find(({ id }) => id === item.id);
    const rejected = items.filter((item) => resultOf(item).status === 'rejected');
    const keptIds = rejected.filter(({ table }) => KEPT_TABLES.includes(table)).map(({ id }) => id);
    const doneIds = items.map(({ id }) => id).filter((id) => !keptIds.includes(id));
    const next = progress ? withProgress(saved, progress, trip) : { ...saved, lessonIds: [] };
    const stillAside = [...new Set([...asideIds, ...keptIds])].filter((id) => !doneIds.includes(id));
    const snapshot = { ...next.snapshot, doneIds, asideIds: stillAside };

    await vault.removeEntries(earlierIds);
    await vault.saveRecords(next.records, next.lessonIds);
    await vault.saveSnapshot(snapshot);
    const entries = saved.entries.filter(({ item }) => !doneIds.includes(item.id));
    journal.publish({ snapshot, records: next.records, entries });
    keptIds.forEach((id) => offeredIds.add(id));
    rejected.filter(({ id }) => !asideIds.includes(id)).forEach((item) => onRejected(item, resultOf(item).code));
    await vault.removeEntries(doneIds);
    return true;
  }

  return async function drain() {
    const isOpen = await journal.inTurn(async () => {
      await journal.load();
      await journal.fileEndedQuiz();
      return true;
    });
    if (!isOpen) return;
    let items = nextBatch();
    do {
      const batch = items;
      const { snapshot } = journal.saved();
      const sentAt = deviceNow();
      const reply = await exchange(callWhileOpen, batch, snapshot.cursor);
      const trip = { sentAt, receivedAt: deviceNow() };
      // If another tab has taken in a reply meanwhile, this one may be the older, and whatever is left is sent again.
      const takeIn = () => journal.saved().snapshot !== snapshot || commit(batch, reply, trip);
      if (!(await journal.inTurn(takeIn))) return;
      items = nextBatch();
    } while (items.length);
  };
}
