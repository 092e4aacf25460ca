// Checks a course's keys by having its questions answered afresh. See docs/courses.md.
//   node scripts/blind-check.js COURSE           prints the questions with no keys or explanations, shuffled
//   node scripts/blind-check.js COURSE ANSWERS   lists the answers that disagree with the keys
import { readFileSync } from 'node:fs';

import { matchOrder, optionOrder } from '../rules/arrangement.js';
import { isRightAnswer } from '../rules/grading.js';
import { seededRandom, shuffled } from '../rules/random.js';

const LETTERS = 'abcdef';

const lettered = (texts) => texts.map((text, index) => `${LETTERS[index]}) ${text}`).join('  ');

/** What is shown of a question, and how a written answer becomes `given`. */
function blindForm(question, random) {
  const { type, options, correct, tiles } = question;
  if (type === 'truefalse') return { shown: 'true or false', read: (answer) => ({ true: true, false: false })[answer] };
  if (type === 'typed') {
    return {
      shown: `type it${tiles ? `; tiles: ${shuffled(tiles, random).join(' / ')}` : ''}`,
      read: (answer) => answer,
    };
  }
  if (type === 'single') {
    const order = optionOrder(question, random);
    return { shown: lettered(order.map((index) => options[index])), read: (answer) => order[LETTERS.indexOf(answer)] };
  }
  const { right } = matchOrder(question, random);
  return {
    shown: `match: ${options.join(' / ')}\n  with: ${lettered(right.map((index) => correct[index]))}`,
    read: (answer) => [...answer].map((letter) => correct[right[LETTERS.indexOf(letter)]]),
  };
}

const [courseFile, answersFile] = process.argv.slice(2);
const items = JSON.parse(readFileSync(courseFile, 'utf8'))
  .subjects.flatMap((subject) => subject.lessons.flatMap((lesson) => lesson.questions))
  .map((question, index) => ({ number: index + 1, question, ...blindForm(question, seededRandom(index)) }));

if (answersFile) {
  const lines = readFileSync(answersFile, 'utf8').matchAll(/^(\d+) (.+)$/gm);
  const answers = new Map([...lines].map(([, number, answer]) => [Number(number), answer.trim()]));
  const disputed = items.filter(
    ({ number, question, read }) => !isRightAnswer(question, read(answers.get(number) ?? '')),
  );
  for (const { number, question, shown } of disputed) {
    console.log(`${number}. answered ${answers.get(number) ?? 'nothing'} to: ${shown}\n  ${JSON.stringify(question)}`);
  }
  console.log(`${disputed.length} of ${items.length} disagree`);
} else {
  console.log('Answer one a line: "1 b", "2 true", "3 the typed text", or for a match its letters in order, "4 cab".');
  for (const { number, question, shown } of items) {
    console.log(`${number}. ${question.prompt}${question.listen ? `\n  heard: ${question.listen}` : ''}\n  ${shown}`);
  }
}
