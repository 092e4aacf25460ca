import { createHash } from 'node:crypto';

import { seededRandom } from '../rules/random.js';

const hexOf = (text) => createHash('sha1').update(text).digest('hex');

/** All the chance of one history, ids included, so that its seed replays it. */
export function createDice(seed) {
  const random = seededRandom(parseInt(hexOf(`${seed}`).slice(0, 8), 16));
  const below = (limit) => Math.floor(random() * limit);
  let ids = 0;
  return {
    random,
    below,
    chance: (probability) => random() < probability,
    pick: (list) => list[below(list.length)],
    /** A key of `weights`, each as often as its weight. */
    weighted(weights) {
      let left = below(Object.values(weights).reduce((sum, weight) => sum + weight));
      return Object.keys(weights).find((key) => (left -= weights[key]) < 0);
    },
    newId: () => hexOf(`${seed}/${ids++}`).replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
