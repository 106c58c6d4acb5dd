/**
 * The words that a question may conjugate. Rules alone would produce forms that nobody says
 * (ありながら, 知りたり, 大丈夫に), so a word that is not listed here is never conjugated.
 */
import type { ConjugationForm, WordItem } from '../../data/types';
import { conjugate, type WrittenForm } from '../language';

const PREDICATE_FORMS: ConjugationForm[] = [
  'polite',
  'polite-negative',
  'polite-past',
  'polite-past-negative',
  'negative',
  'past',
  'past-negative',
  'te',
  'tara',
];
const INTENTION_FORMS: ConjugationForm[] = [
  'polite-volitional',
  'volitional',
  'tai',
  'tari',
  'nakereba',
  'potential',
];

const WORD_GROUPS: { spellings: string; forms: ConjugationForm[] }[] = [
  {
    // Deliberate actions that take time.
    spellings:
      '食べる 飲む 見る 作る 使う する 歩く 待つ 聞く 走る 遊ぶ 働く 話す 読む 書く 休む 洗う ' +
      '歌う 運ぶ 手伝う 泳ぐ 考える 探す 教える 撮る 焼く 登る 直す 習う 勉強する 練習する',
    forms: [...PREDICATE_FORMS, ...INTENTION_FORMS, 'progressive', 'nagara'],
  },
  {
    // Deliberate changes of position or state.
    spellings:
      '行く 来る 帰る 買う 乗る 降りる 入る 出る 起きる 寝る 会う 座る 立つ 渡る 開ける 閉める ' +
      '見せる 脱ぐ 借りる 返す 送る 置く 泊まる 頼む 覚える',
    forms: [...PREDICATE_FORMS, ...INTENTION_FORMS],
  },
  {
    spellings:
      '分かる ある いる 降る なる 着く 始まる 終わる 暑い 寒い 古い 難しい 忙しい 面白い 痛い',
    forms: PREDICATE_FORMS,
  },
  {
    spellings:
      'いい 高い 安い 大きい 小さい おいしい 長い 短い 重い 軽い 甘い 強い 新しい 広い 明るい ' +
      '楽しい 早い',
    forms: [...PREDICATE_FORMS, 'adverbial'],
  },
  {
    spellings: '元気 きれい 有名 大切 静か にぎやか 上手 簡単',
    forms: [...PREDICATE_FORMS, 'adverbial', 'attributive'],
  },
];

const FORMS_BY_SPELLING = new Map(
  WORD_GROUPS.flatMap(({ spellings, forms }) =>
    spellings.split(' ').map(spelling => [spelling, forms] as const),
  ),
);

export function isIdiomaticForm(word: WordItem, form: ConjugationForm): boolean {
  return FORMS_BY_SPELLING.get(word.jp)?.includes(form) ?? false;
}

export function conjugateWord(word: WordItem, forms: readonly ConjugationForm[]): WrittenForm {
  const { jp: spelling, reading, partOfSpeech } = word;
  return conjugate({ spelling, reading, partOfSpeech }, forms);
}
