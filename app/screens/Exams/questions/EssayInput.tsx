import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExamEssayQuestion } from '@/api/generated';
import { TypedAnswerField } from '@/components/questions/TypedAnswerField';
import { Badge, Row, Text, typography } from '@/design-system';
import { countWords } from '@/domain/examQuestions';

import type { InputProps } from './inputProps';

const MAX_ESSAY_LENGTH = 10_000;

export function EssayInput({
  question,
  values: [text = ''],
  onChange,
}: InputProps<ExamEssayQuestion>): ReactNode {
  const { t } = useTranslation();
  const { minWordCount } = question;
  const count = countWords(text);
  return (
    <>
      <TypedAnswerField
        multiline
        scrollEnabled={false}
        maxLength={MAX_ESSAY_LENGTH}
        returnKeyType="default"
        submitBehavior="newline"
        onSubmitEditing={undefined}
        value={text}
        onChangeText={(newText) => onChange([newText])}
        style={styles.field}
      />
      <Row gap="xs" justify="space-between">
        <Text variant="bodySmall" color="secondary">
          {t('exams.inputs.minWordCount', { minWordCount })}
        </Text>
        <Badge
          tone={count >= minWordCount ? 'success' : 'brand'}
          label={t('exams.wordCount', { count })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ field: { ...typography.body, minHeight: 240 } });
