import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { GameStateMessage, GuardianQuestionRead } from '@/api/generated';
import { Card, Column, Entrance, Icon, Row, spacing, Text, typography } from '@/design-system';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import type { Run } from './useGameRun';

// The average width of an extra-bold character, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.6;
const LARGE_TEXT_HEIGHT = 60;

const OPTION_MARKS = {
  correct: { fill: 'success', icon: checkmarkIcon },
  incorrect: { fill: 'danger', icon: dismissIcon },
} as const;

/** Returns the largest variant at which `text` fits one line of `lineWidth`, or else the smallest. */
function selectTextVariant(text: string, lineWidth: number): 'hero' | 'title' | 'section' {
  const maxFontSize = lineWidth / (text.length * CHARACTER_WIDTH_RATIO);
  if (maxFontSize >= typography.hero.fontSize) return 'hero';
  return maxFontSize >= typography.title.fontSize ? 'title' : 'section';
}

interface LargePromptProps {
  label: string;
  text: string;
  /** A string is shown as a hint. */
  detail: ReactNode;
}

/** Its height is the same for every wall, so that the scene above it does not move. */
function LargePrompt({ label, text, detail }: LargePromptProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const variant = selectTextVariant(text, (width - 2 * spacing.lg) / fontScale);
  return (
    <Column>
      <Text variant="label" color="brand" align="center">
        {label}
      </Text>
      <Entrance key={text} style={[styles.largeText, { minHeight: LARGE_TEXT_HEIGHT * fontScale }]}>
        <Text role="heading" variant={variant} weight="extrabold" align="center">
          {text}
        </Text>
      </Entrance>
      <Column justify="center" style={styles.detail}>
        {typeof detail === 'string' ? (
          <Text variant="bodySmall" color="secondary" align="center">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Column>
    </Column>
  );
}

export function CountdownPrompt({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const isUnmatched = run.mode === 'race' && run.state.raceId === null;
  return (
    <LargePrompt
      label={t('game.level', { number: run.level })}
      text={isUnmatched ? t('game.lobby.unmatchedTitle') : t('game.run.ready')}
      detail={isUnmatched ? t('game.lobby.unmatchedMessage') : t('game.run.readyHint')}
    />
  );
}

interface PromptProps {
  state: GameStateMessage;
  promptIndex: number;
  actions: ReactNode;
}

export function WallPrompt({ state, promptIndex, actions }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const total = state.walls.length;
  const hint = promptIndex === total - 1 ? t('game.run.guardianHint') : t('game.run.wallHint');
  return (
    <LargePrompt
      label={t('game.run.wall', { number: promptIndex + 1, total })}
      text={state.walls[promptIndex]?.text ?? ''}
      detail={state.phase === 'blocked' ? actions : hint}
    />
  );
}

function SpokenOption({
  question,
  text,
}: {
  question: GuardianQuestionRead;
  text: string;
}): ReactNode {
  const isAnswer = text === question.answer;
  const isMarked = isAnswer || text === question.spokenOption;
  const mark = isMarked ? OPTION_MARKS[isAnswer ? 'correct' : 'incorrect'] : undefined;
  return (
    <Card fill={mark?.fill} style={styles.option}>
      {mark && <Icon icon={mark.icon} size={16} />}
      <Text weight="bold">{text}</Text>
    </Card>
  );
}

export function GuardianPrompt({ state, promptIndex, actions }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const index = promptIndex - state.walls.length;
  const question = state.questions[index];
  if (!question) return null;

  const position = { number: index + 1, total: state.questions.length };
  const verdict = question.outcome === 'correct' ? t('game.run.correct') : t('game.run.incorrect');
  return (
    <Entrance key={index} style={{ gap: isShortWindow ? spacing.xs : spacing.sm }}>
      <Text variant="label" color="brand" align="center">
        {question.outcome ? verdict : t('game.run.question', position)}
      </Text>
      <Text role="heading" variant={isShortWindow ? 'cardTitle' : 'section'} align="center">
        {question.text}
      </Text>
      <Row wrap gap="xs" justify="center">
        {question.options.map((text) => (
          <SpokenOption key={text} question={question} text={text} />
        ))}
      </Row>
      {actions}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  largeText: { justifyContent: 'center' },
  detail: { minHeight: 44 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
});
