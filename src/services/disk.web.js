import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

// AsyncStorage uses localStorage in a browser, which is too small for a large track.
const store = createStore('quiz-learning', 'values');

// Opens the database while the rest of the app is starting. If that fails, the first read tries again and says so.
store('readonly', () => {}).catch(() => {});

export const disk = {
  keysFrom: (prefix) =>
    store('readonly', (values) => promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))),
  multiGet: async (wanted) => (await getMany(wanted, store)).map((value, index) => [wanted[index], value ?? null]),
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (unwanted) => delMany(unwanted, store),
};
