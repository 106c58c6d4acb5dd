// A basic profanity check. It compares whole words, so that Yamashita and Dickson are accepted.
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

// Both lists are in the form that `foldText` returns: lower case, hiragana, no Latin accents.
const BLOCKED_SUBSTRINGS =
  /fuck|bitch|nigger|faggot|asshole|wanker|gilipollas|死ね|ちんこ|ちんぽ|まんこ|きちがい|くたばれ|せっくす/;
const BLOCKED_WORDS = new Set([
  ...['mierda', 'puta', 'puto', 'cabron', 'pendejo', 'pendeja', 'joder', 'maricon'],
  ...['merde', 'putain', 'pute', 'salope', 'connard', 'connasse', 'encule'],
  ...['くそ', '糞', 'しね', 'ばか', '馬鹿', 'うんこ', 'chinko', 'chinpo', 'kichigai'],
]);

// What may surround an English match inside one word, as in "bullshit" and "dickhead".
const COMPOUND_PREFIX = /^(bull|dumb|jack|big)?$/;
const COMPOUND_SUFFIX = /^(s|ty|ing|head|face|hole|sucker)?$/;

const WORD_SEPARATOR = /[\s\-_.,'"?~+=/()[\]・、。]+/;
const OUTER_DECORATION = /^[\d!]+|[\d!]+$/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

let englishMatcher: RegExpMatcher | undefined;

// Built on first use, because the app loads this module at start-up.
function getEnglishMatcher(): RegExpMatcher {
  englishMatcher ??= new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
  });
  return englishMatcher;
}

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ァ-ヶ]/g, convertToHiragana)
    .toLowerCase();
}

function isEnglishProfanity(word: string): boolean {
  return getEnglishMatcher()
    .getAllMatches(word)
    .some(
      match =>
        COMPOUND_PREFIX.test(word.slice(0, match.startIndex)) &&
        COMPOUND_SUFFIX.test(word.slice(match.endIndex + 1)),
    );
}

function splitWords(text: string): string[] {
  const withCamelCaseSplit = text.replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldText(withCamelCaseSplit)
    .split(WORD_SEPARATOR)
    .map(word => word.replace(OUTER_DECORATION, ''));
}

export function containsProfanity(text: string): boolean {
  return (
    BLOCKED_SUBSTRINGS.test(foldText(text)) ||
    splitWords(text).some(word => BLOCKED_WORDS.has(word) || isEnglishProfanity(word))
  );
}
