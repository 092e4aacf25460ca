export const SINGLE = {
  type: 'single',
  prompt: 'Which is a dog?',
  options: ['[[der Hund]]', '[[die Katze]]', '[[der Tisch]]'],
  correct: 0,
  explanation: 'Hund is related to hound.',
};

export const TRUE_FALSE = {
  type: 'truefalse',
  prompt: 'German nouns start with a capital.',
  options: [],
  correct: true,
  explanation: 'Every noun does, wherever it stands.',
};

export const TYPED = {
  type: 'typed',
  prompt: 'Type the German for door.',
  options: [],
  correct: ['Tür', 'die Tür'],
  explanation: 'The umlaut changes the vowel.',
};

export const MATCH = {
  type: 'match',
  prompt: 'Give each noun its article.',
  options: ['Hund', 'Tisch', 'Katze'],
  correct: ['der', 'der', 'die'],
  explanation: 'Most nouns in -e are feminine.',
};

/** A course file with one subject. Each lesson is its list of questions, or an object with `questions` and other fields. */
export const courseOf = (lessons, track) => ({
  format: 1,
  kind: 'language',
  title: 'German',
  languageCode: 'de',
  ...track,
  subjects: [
    {
      title: 'Words',
      lessons: lessons.map((lesson, index) => ({
        title: `Lesson ${index + 1}`,
        difficulty: 'easy',
        notes: 'Every noun has a **gender**.',
        ...(Array.isArray(lesson) ? { questions: lesson } : lesson),
      })),
    },
  ],
});
