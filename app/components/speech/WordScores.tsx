import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PartialWord, WordScore } from '@/api/generated';
import {
  type Fill,
  fills,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  spacing,
  Text,
  type TextProps,
  ThemeProvider,
  Touchable,
  useTheme,
} from '@/design-system';
import { getScoreTone } from '@/domain/pronunciation';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const MAX_LARGE_TEXT_LENGTH = 48;

/** The whole sentence has to stay in view, because the learner cannot scroll while recording. */
function useSentenceVariant(words: { word: string }[]): TextProps['variant'] {
  const isShortWindow = useIsShortWindow();
  const isLongText = words.map(({ word }) => word).join(' ').length > MAX_LARGE_TEXT_LENGTH;
  if (isShortWindow && isLongText) return 'cardTitle';
  return isShortWindow || isLongText ? 'section' : 'title';
}

interface WordTextProps extends TextProps {
  fill: Fill | undefined;
}

function WordText({ fill, ...props }: WordTextProps): ReactNode {
  const { surface } = useTheme();
  return (
    <ThemeProvider surface={fill ?? surface}>
      <Text align="center" {...props} />
    </ThemeProvider>
  );
}

/** A sentence whose words light up as they are spoken. */
export function LiveWords({ words }: { words: PartialWord[] }): ReactNode {
  const variant = useSentenceVariant(words);
  return (
    <Row accessible wrap justify="center" style={styles.liveWords}>
      {words.map(({ word, isSpoken }, index) => (
        <View
          key={index}
          testID={isSpoken ? 'spoken-word' : 'unspoken-word'}
          style={[styles.liveWord, isSpoken && styles.spokenWord]}
        >
          <WordText variant={variant} fill={isSpoken ? 'brand' : undefined}>
            {word}
          </WordText>
        </View>
      ))}
    </Row>
  );
}

interface WordChipProps extends Pick<TextProps, 'variant'> {
  wordScore: WordScore;
  onPress?: () => void;
}

function WordChip({ wordScore: { word, score }, variant, onPress }: WordChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = score === null ? undefined : getScoreTone(score);
  const label = tone ? t('speech.wordScore', { word, score }) : t('speech.unscoredWord', { word });
  const content = (
    <>
      <View style={[styles.chip, { backgroundColor: tone ? fills[tone] : colors.track }]}>
        <WordText variant={variant} fill={tone}>
          {word}
        </WordText>
      </View>
      <Text variant="caption" weight="bold" color={tone ?? 'secondary'} align="center">
        {score ?? '–'}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.scoredWord}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.scoredWord}>
      {content}
    </View>
  );
}

interface WordScoresProps {
  wordScores: WordScore[];
  onWordPress?: (index: number) => void;
}

export function WordScores({ wordScores, onWordPress }: WordScoresProps): ReactNode {
  const variant = useSentenceVariant(wordScores) === 'title' ? 'section' : 'cardTitle';
  return (
    <Row wrap justify="center" align="flex-start" testID="word-scores" style={styles.scoredWords}>
      {wordScores.map((wordScore, index) => (
        <WordChip
          key={index}
          wordScore={wordScore}
          variant={variant}
          onPress={onWordPress && (() => onWordPress(index))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  liveWords: { columnGap: 2, rowGap: spacing.xxs },
  liveWord: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xxs,
    paddingVertical: 2,
    borderRadius: 10,
  },
  spokenWord: { backgroundColor: fills.brand },
  scoredWords: { columnGap: 6, rowGap: spacing.xs },
  scoredWord: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', gap: 2 },
  chip: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.option },
});
