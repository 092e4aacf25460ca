import { plainText } from './markup.js';
import { isAccepted, looseForm } from './typed.js';

export const MAX_TILES = 16;

const separatorOf = ({ correct }) => (correct[0].trim().includes(' ') ? ' ' : '');

/** The typed answer that some tiles make, in the order given. */
export const joinTiles = (question, tiles) => tiles.map(plainText).join(separatorOf(question));

/** Whether some order of some of the question's own tiles is a right answer. */
export function canBuildAnswer(question) {
  const skeleton = (text) => looseForm(text).replace(/[\p{P}\s]/gu, '');
  const answers = question.correct.map(skeleton);
  const tried = new Set();
  const search = (placed, left) => {
    const text = joinTiles(question, placed);
    if (placed.length && isAccepted(question, text)) return true;
    // Tiles of bare punctuation fit anywhere, so the number of orders tried is capped.
    if (tried.has(text) || tried.size > 5000) return false;
    tried.add(text);
    const start = skeleton(text);
    if (!answers.some((answer) => answer.startsWith(start))) return false;
    const without = (index) => left.filter((_, other) => other !== index);
    return left.some((tile, index) => search([...placed, tile], without(index)));
  };
  return search([], question.tiles);
}
