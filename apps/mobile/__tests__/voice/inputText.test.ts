import { resolveInputText } from '../../scripts/voice/inputText';
import { getRecordedTrace, parseTokens } from './fixtures';

function resolveText(authoredText: string) {
  return resolveInputText(parseTokens(authoredText), async text => getRecordedTrace(text));
}

test('keeps the kanji spelling when it is read correctly', async () => {
  expect(await resolveText('母:はは は:わ 花:はな が 好き:すき です 。')).toBe(
    '母は花が好きです。',
  );
});

test('respells only the misread token', async () => {
  expect(await resolveText('辛い:からい です')).toBe('からいです');
});

test('uses katakana when hiragana would merge with the next particle', async () => {
  expect(await resolveText('あの 方:かた は:わ')).toBe('あのカタは');
});

test.each([
  ['何:なん です か', 'naNdesuka'],
  ['日本:にほん', 'nihoN'],
  ['二十歳:はたち', 'hatachi'],
  ['十分:じゅっぷん', 'juclpuN'],
  ['一日:ついたち', 'tsuitachi'],
])('%s is spoken with the phonemes %s', async (authoredText, expected) => {
  const { moras } = getRecordedTrace(await resolveText(authoredText));
  expect(moras.map(mora => mora.phonemes).join('')).toBe(expected);
});

test('fails when no respelling is pronounced as authored', async () => {
  await expect(resolveText('フュ')).rejects.toThrow('expected: fyu\n  spoken:   fu yu');
});

test('rejects a line of punctuation only', async () => {
  await expect(resolveText('！ ？')).rejects.toThrow('has no kana reading to speak');
});
