import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

// AsyncStorage uses localStorage in a browser, which is too small for a large track.
const store = createStore('quiz-learning', 'values');

export const disk = {
  getAllKeys: () => keys(store),
  multiGet: async (wanted) => (await getMany(wanted, store)).map((value, index) => [wanted[index], value ?? null]),
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (unwanted) => delMany(unwanted, store),
};
