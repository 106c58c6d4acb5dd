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

test('fails when no respelling is pronounced as authored', async () => {
  await expect(resolveText('フュ')).rejects.toThrow('expected: fyu\n  spoken:   fu yu');
});

test('rejects a line of punctuation only', async () => {
  await expect(resolveText('！ ？')).rejects.toThrow('has no kana reading to speak');
});
