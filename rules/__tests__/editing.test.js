import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { ANSWER_FIELDS, mergeEdits } from '../editing.js';

const text = fc.constantFrom('a', 'b', 'c');
const question = fc.record(
  {
    prompt: text,
    explanation: text,
    type: fc.constant('single'),
    options: fc.constantFrom(['x', 'y'], ['y', 'x']),
    correct: fc.nat(1),
    tiles: fc.constant(null),
  },
  { noNullPrototype: true },
);

const answerOf = (fields) => JSON.stringify(ANSWER_FIELDS.map((field) => fields[field]));
const partsOf = (fields) => ({ prompt: fields.prompt, explanation: fields.explanation, answer: answerOf(fields) });

test("a merge loses only the side of a clash that was not chosen, and never gives one editor's key the other's options", () => {
  const property = fc.property(question, question, question, (...versions) => {
    const { clashes, keepingMine, takingTheirs } = mergeEdits(...versions);
    const [base, mine, theirs, kept, taken] = [...versions, keepingMine, takingTheirs].map(partsOf);
    for (const part of Object.keys(base)) {
      assert.equal(clashes.includes(part), new Set([base[part], mine[part], theirs[part]]).size === 3);
      assert.equal(kept[part], (mine[part] === base[part] ? theirs : mine)[part]);
      assert.equal(taken[part], (theirs[part] === base[part] ? mine : theirs)[part]);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});
