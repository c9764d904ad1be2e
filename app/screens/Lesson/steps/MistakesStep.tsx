import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CommonMistake } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { StepPage } from '@/components/StepPage';
import {
  Card,
  Column,
  Entrance,
  getTint,
  OptionIndicator,
  radii,
  Row,
  spacing,
  Text,
} from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

import type { StepProps } from './stepProps';

const FORM_STYLES = {
  incorrect: { tone: 'danger', textDecorationLine: 'line-through' },
  correct: { tone: 'success', textDecorationLine: 'none' },
} as const;

function FormRow({ state, text }: { state: keyof typeof FORM_STYLES; text: string }): ReactNode {
  const { t } = useTranslation();
  const { tone, textDecorationLine } = FORM_STYLES[state];
  return (
    <Row accessible gap="sm" style={[styles.form, { backgroundColor: getTint(tone) }]}>
      <OptionIndicator state={state} />
      <Column flex={1}>
        <Text variant="caption" weight="bold" color={tone}>
          {t(`lesson.mistakes.${state}`)}
        </Text>
        <EmphasizedText
          weight="medium"
          emphasis={{ color: tone, weight: 'bold', style: { textDecorationLine } }}
        >
          {text}
        </EmphasizedText>
      </Column>
    </Row>
  );
}

export function MistakesStep({ payload, controls }: StepProps<CommonMistake[]>): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  return (
    <StepPage controls={controls} pose="concerned" title={t('lesson.mistakes.title')}>
      {payload.map(({ wrong, right, reason }, index) => (
        <Entrance key={wrong} index={index}>
          <Card gap="xs" style={styles.card}>
            <FormRow state="incorrect" text={wrong} />
            <FormRow state="correct" text={right} />
            <EmphasizedText style={styles.reason}>{localizeText(reason)}</EmphasizedText>
          </Card>
        </Entrance>
      ))}
    </StepPage>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  form: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.option },
  reason: { padding: spacing.xxs },
});
