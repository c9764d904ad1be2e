import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, radii, Row, spacing, Text, Touchable, useTheme } from '@/design-system';

const TILE_SIZE = 48;

interface WordTilesProps {
  words: string[];
  /** Indexes into `words`, in the order chosen. */
  value: number[];
  onChange: (value: number[]) => void;
  disabled?: boolean;
}

/** A tap moves a word from the bank to the end of the sentence, or back. */
export function WordTiles({ words, value, onChange, disabled }: WordTilesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderTile(index: number, nextValue: number[]): ReactNode {
    return (
      <Touchable
        key={index}
        disabled={disabled}
        onPress={() => onChange(nextValue)}
        style={[styles.tile, { backgroundColor: colors.raised, borderColor: colors.track }]}
      >
        <Text weight="semibold">{words[index]}</Text>
      </Touchable>
    );
  }

  // A used word keeps its space, so that the other tiles do not move under the finger.
  function renderPlaceholder(index: number): ReactNode {
    return (
      <View
        key={index}
        aria-hidden
        style={[styles.tile, { backgroundColor: colors.hairline, borderColor: 'transparent' }]}
      >
        <Text weight="semibold" style={styles.hiddenWord}>
          {words[index]}
        </Text>
      </View>
    );
  }

  return (
    <Column gap="lg">
      <Row
        wrap
        role="group"
        aria-label={t('questions.yourAnswer')}
        gap="xs"
        align="flex-start"
        style={[styles.sentence, { borderColor: colors.outline }]}
      >
        {value.map((index) => renderTile(index, without(value, index)))}
      </Row>
      <Row wrap role="group" aria-label={t('questions.wordBank')} gap="xs" justify="center">
        {words.map((_, index) =>
          value.includes(index) ? renderPlaceholder(index) : renderTile(index, [...value, index]),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sentence: {
    minHeight: 2 * TILE_SIZE + 3 * spacing.xs + 2,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: radii.option,
  },
  hiddenWord: { opacity: 0 },
});
