/** A device that is set to Chinese draws 海 and 直 in other forms, unless the bundled font is named. */
import { render, screen } from '@testing-library/react-native';
import { AvatarForm } from '../../src/components/avatar/AvatarForm';
import { GlyphText } from '../../src/components/glyph/GlyphText';
import { JapaneseLabel } from '../../src/components/JapaneseLabel';
import { TypingAnswer } from '../../src/components/questions/TypingAnswer';
import { SearchField } from '../../src/components/SearchField';
import { Typography } from '../../src/components/Typography';
import { DEFAULT_AVATAR } from '../../src/data/avatar';
import { FONTS } from '../../src/theme/tokens';
import { renderExercise } from '../writing/renderExercise';

const JAPANESE_STYLE = { fontFamily: FONTS.japanese };

test.each([
  ['a label', <JapaneseLabel>海</JapaneseLabel>],
  ['a character tile', <GlyphText glyph="直" />],
  ['interface text', <Typography>You wrote 直 well</Typography>],
])('a kanji in %s is set in the bundled font', (_, element) => {
  render(element);
  expect(screen.getByText(/^[海直]$/)).toHaveStyle(JAPANESE_STYLE);
});

test('a Japanese word in interface text has a word joiner between its characters', () => {
  render(<Typography>Say どうぞ now</Typography>);
  expect(screen.getByText('Say ど\u2060う\u2060ぞ now')).toBeOnTheScreen();
});

test('a screen reader gets interface text without word joiners', () => {
  render(<Typography>Say どうぞ now</Typography>);
  expect(screen.getByLabelText('Say どうぞ now')).toBeOnTheScreen();
});

test('a long Japanese sentence in interface text can still wrap', () => {
  const sentence = 'これはふみさんのてがみじゃないです。';
  render(<Typography>Say {sentence}</Typography>);
  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test('a search query is set in the bundled font', () => {
  renderExercise(<SearchField label="Search" placeholder="" value="海" onChangeText={jest.fn()} />);
  expect(screen.getByDisplayValue('海')).toHaveStyle(JAPANESE_STYLE);
});

test('the name field is set in the bundled font', () => {
  const initialValues = { displayName: '直', avatar: DEFAULT_AVATAR };
  renderExercise(
    <AvatarForm initialValues={initialValues} submitLabel="Save" onSubmit={jest.fn()} />,
  );
  expect(screen.getByDisplayValue('直')).toHaveStyle(JAPANESE_STYLE);
});

test('the answer field is set in the bundled font', () => {
  renderExercise(
    <TypingAnswer
      question={{ format: 'typing', prompt: {}, acceptedReadings: ['うみ'], script: 'hiragana' }}
      onRespond={jest.fn()}
    />,
  );
  expect(screen.getByDisplayValue('')).toHaveStyle(JAPANESE_STYLE);
});
