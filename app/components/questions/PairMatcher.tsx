import { without, zip } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  fills,
  getTint,
  OptionCard,
  type OptionState,
  Row,
  spacing,
  Text,
} from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';
import { includesPair, type Pair } from '@/domain/questions';
import { getMaxWordLength } from '@/domain/wordLength';

const PAIR_FILLS = ['violet', 'lemon', 'pink', 'brand'] as const;
/** A longer word needs smaller type and more than half of a small screen. */
const MAX_BODY_WORD_LENGTH = 12;

/** An index into a `Pair`. */
type Side = 0 | 1;

interface PairMatcherProps {
  leftOptions: string[];
  rightOptions: string[];
  value: Pair[];
  onChange: (value: Pair[]) => void;
  /** Reveals the result and disables the options. */
  correctPairs?: Pair[];
}

/** A tap on each side makes a pair, which shares a number and a color. Another tap dissolves it. */
export function PairMatcher({
  leftOptions,
  rightOptions,
  value,
  onChange,
  correctPairs,
}: PairMatcherProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ side: Side; option: string } | null>(null);
  const hasLongWord = getMaxWordLength(...leftOptions, ...rightOptions) > MAX_BODY_WORD_LENGTH;
  const columnFlexes = [leftOptions, rightOptions].map((options) =>
    Math.max(getMaxWordLength(...options), MAX_BODY_WORD_LENGTH),
  );

  const findPair = (side: Side, option: string): Pair | undefined =>
    value.find((pair) => pair[side] === option);
  const isSelected = (side: Side, option: string): boolean =>
    selection?.side === side && selection.option === option;

  function selectOption(side: Side, option: string): void {
    const existingPair = findPair(side, option);
    const otherPairs = existingPair ? without(value, existingPair) : value;
    if (selection && selection.side !== side) {
      const pair: Pair = side === 0 ? [option, selection.option] : [selection.option, option];
      onChange([...otherPairs, pair]);
      setSelection(null);
    } else {
      onChange(otherPairs);
      setSelection(isSelected(side, option) ? null : { side, option });
    }
  }

  function getOptionState(side: Side, option: string): OptionState {
    const pair = findPair(side, option);
    if (pair && correctPairs) return includesPair(correctPairs, pair) ? 'correct' : 'incorrect';
    return pair || isSelected(side, option) ? 'selected' : 'idle';
  }

  function renderOption(side: Side, option: string): ReactNode {
    const pair = findPair(side, option);
    const pairIndex = pair ? leftOptions.indexOf(pair[0]) : 0;
    const fill = PAIR_FILLS[pairIndex] ?? 'mint';
    return (
      <OptionCard
        role="checkbox"
        accessibilityHint={pair && t('questions.pairedWith', { option: pair[1 - side] })}
        state={getOptionState(side, option)}
        disabled={correctPairs !== undefined}
        onPress={() => selectOption(side, option)}
        style={[
          styles.option,
          { flex: columnFlexes[side] },
          pair && !correctPairs && { backgroundColor: getTint(fill), borderColor: fills[fill] },
        ]}
      >
        <Text variant={hasLongWord ? 'bodySmall' : 'body'} weight="semibold" align="center">
          {bindPunctuation(option)}
        </Text>
        {pair && <Badge label={String(pairIndex + 1)} fill={fill} style={styles.pairNumber} />}
      </OptionCard>
    );
  }

  return (
    <Column gap="sm">
      {zip(leftOptions, rightOptions).map(([leftOption, rightOption]) => (
        <Row key={leftOption} gap="sm" align="stretch">
          {renderOption(0, leftOption)}
          {renderOption(1, rightOption)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 64, justifyContent: 'center', paddingHorizontal: spacing.xxs },
  pairNumber: {
    position: 'absolute',
    top: -spacing.xs,
    left: -spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
  },
});
