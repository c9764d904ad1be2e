import { Fragment, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import type { ExamCompletionQuestion } from '@/api/generated';
import {
  fontFamilies,
  getTint,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Text,
  typography,
  useTheme,
} from '@/design-system';

import type { InputProps } from './inputProps';

const LETTER_WIDTH = 13;

/** Each word is an element of its own, so that the row wraps between words. */
function renderWords(words: string[]): ReactNode {
  return words.filter(Boolean).map((word, index) => <Text key={index}>{word}</Text>);
}

/** A paragraph with a field for the missing letters of each incomplete word. */
export function CompletionInput({
  question,
  values,
  onChange,
}: InputProps<ExamCompletionQuestion>): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const letterWidth = LETTER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const { words, trailingText } = question;

  function changeLetters(wordIndex: number, letters: string): void {
    onChange(
      words.map((_, index) => (index === wordIndex ? letters.trim() : (values[index] ?? ''))),
    );
  }

  return (
    <Row wrap gap="xxs">
      {renderWords(words[0]?.precedingText.split(' ') ?? [])}
      {words.map(({ prefix, missingLetterCount }, index) => {
        const nextWord = words[index + 1];
        const [punctuation, ...followingWords] = (nextWord?.precedingText ?? trailingText).split(
          ' ',
        );
        const width = missingLetterCount * letterWidth + spacing.xs;
        return (
          <Fragment key={index}>
            <Row>
              <Row style={styles.word}>
                <Text weight="semibold">{prefix}</Text>
                <TextInput
                  ref={(input) => void (inputsRef.current[index] = input)}
                  aria-label={t('exams.inputs.missingLetters', { prefix, missingLetterCount })}
                  autoCapitalize="none"
                  autoComplete="off"
                  autoCorrect={false}
                  spellCheck={false}
                  keyboardAppearance={scheme}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  maxLength={missingLetterCount}
                  placeholder={'_'.repeat(missingLetterCount)}
                  placeholderTextColor={colors.secondary}
                  returnKeyType={nextWord ? 'next' : 'done'}
                  submitBehavior={nextWord ? 'submit' : 'blurAndSubmit'}
                  value={values[index] ?? ''}
                  onChangeText={(letters) => changeLetters(index, letters)}
                  onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
                  style={[styles.input, { width, color: colors.brand }]}
                />
              </Row>
              <Text>{punctuation}</Text>
            </Row>
            {renderWords(followingWords)}
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  word: { paddingLeft: spacing.xs, borderRadius: spacing.sm, backgroundColor: getTint('brand') },
  input: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.body.fontSize,
    letterSpacing: 1.5,
  },
});
