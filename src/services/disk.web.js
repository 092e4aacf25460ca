import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

// AsyncStorage uses localStorage in a browser, which is too small for a large track.
const store = createStore('quiz-learning', 'values');

export const disk = {
  keysFrom: (prefix) =>
    store('readonly', (values) => promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))),
  multiGet: async (wanted) => (await getMany(wanted, store)).map((value, index) => [wanted[index], value ?? null]),
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (unwanted) => delMany(unwanted, store),
};
