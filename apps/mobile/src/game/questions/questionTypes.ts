/** The types of question, and the skill that each one tests. */
export const SKILLS_BY_QUESTION_TYPE = {
  'kana-sound': 'reading',
  'kana-listening': 'listening',
  'kana-spelling': 'usage',
  'kana-typing': 'reading',
  'kana-writing': 'shape',
  'word-meaning': 'meaning',
  'word-picture': 'meaning',
  'word-listening': 'listening',
  'word-reading': 'reading',
  'word-typing': 'reading',
  'word-gap': 'usage',
  'kanji-meaning': 'meaning',
  'kanji-reading': 'reading',
  'kanji-look-alike': 'shape',
  'kanji-typing': 'reading',
  'kanji-writing': 'shape',
  'grammar-meaning': 'meaning',
  'grammar-gap': 'usage',
  'grammar-tiles': 'word-order',
  'grammar-conjugation': 'conjugation',
  'missing-stroke': 'shape',
} as const;

export type QuestionType = keyof typeof SKILLS_BY_QUESTION_TYPE;
export type Skill = (typeof SKILLS_BY_QUESTION_TYPE)[QuestionType];
