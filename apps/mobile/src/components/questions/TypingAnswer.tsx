/**
 * The field of a typed answer. The kana appear above the typed text and never replace it, because
 * changing a field's value interrupts a Japanese keyboard's composition.
 */
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { convertTypedText, findTypedReading } from '../../game/questions/typedAnswers';
import type { QuestionResponse, TypingBody } from '../../game/questions/types';
import { useTranslation } from '../../i18n/useTranslation';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../Button';
import { JapaneseLabel } from '../JapaneseLabel';

const MAX_TEXT_LENGTH = 48;
/** Keeps the height of the kana row while it is empty. */
const IDEOGRAPHIC_SPACE = '\u3000';
const { fontSize } = TEXT_STYLES.body;

const SURFACES = {
  open: 'border-outline bg-inset',
  correct: 'border-accent bg-accent-tint',
  wrong: 'border-error bg-error-tint',
};

const styles = StyleSheet.create({
  // The border around both rows is the field's outline.
  input: { fontFamily: FONTS.japanese, fontSize, outlineStyle: 'solid', outlineWidth: 0 },
});

interface TypingAnswerProps {
  question: TypingBody;
  /** Marks the answer and locks the field. */
  result?: 'correct' | 'wrong';
  onRespond(response: QuestionResponse): void;
}

export function TypingAnswer({ question, result, onRespond }: TypingAnswerProps): ReactElement {
  const { t } = useTranslation(['questions', 'common']);
  const palette = usePalette();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';
  // Ambiguous romaji is shown as the reading that it was accepted for.
  const acceptedReading =
    result === 'correct' ? findTypedReading(text, question.acceptedReadings) : undefined;

  function submitText(): void {
    if (!isEmpty) {
      Keyboard.dismiss();
      onRespond({ format: 'typing', text });
    }
  }

  return (
    <View className={`rounded-button border-2 p-1.5 pl-3 ${SURFACES[result ?? 'open']}`}>
      {question.script !== 'romaji' && (
        <JapaneseLabel testID="typed-kana" aria-live="polite">
          {acceptedReading ?? (convertTypedText(text, question.script) || IDEOGRAPHIC_SPACE)}
        </JapaneseLabel>
      )}
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={t('typing.label')}
          placeholder={result ? undefined : t('typing.placeholder')}
          value={text}
          readOnly={result !== undefined}
          maxLength={MAX_TEXT_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          className="min-h-target min-w-0 flex-1 p-0 text-ink"
          style={styles.input}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
        {!result && (
          <Button label={t('common:check')} isSmall disabled={isEmpty} onPress={submitText} />
        )}
      </View>
    </View>
  );
}
