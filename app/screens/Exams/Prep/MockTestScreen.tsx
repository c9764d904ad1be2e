import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import stopwatchPicture from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createExamAttemptMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FlowHeader } from '@/components/Headers';
import { Button, Column, Icon, OptionRow, Page, spacing, Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';
import { showErrorToast } from '@/i18n/errorMessages';
import type { ScreenProps } from '@/navigators/types';

import { ExamFallback } from '../ExamFallback';
import { SectionTile } from '../sections';
import { useExamFormat } from '../useExamFormat';
import { AttemptHistory } from './AttemptHistory';
import { useAttemptHistory } from './useAttemptHistory';
import { useMockTests } from './useMockTests';

export function MockTestScreen({ navigation, route }: ScreenProps<'MockTest'>): ReactNode {
  const { examId } = route.params;
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const { formatLength, formatMinutes } = useExamFormat();
  const query = useMockTests();
  const historyQuery = useAttemptHistory(examId);
  const [selectedSection, setSelectedSection] = useState(route.params.section ?? null);
  const creation = useMutation({ ...createExamAttemptMutation(), onError: showErrorToast });

  const exam = query.data?.exams.find(({ id }) => id === examId);
  if (!exam) return <ExamFallback query={query} />;
  if (!historyQuery.data) return <ExamFallback query={historyQuery} />;

  function openAttempt(): void {
    creation.mutate(
      { body: { examId, section: selectedSection } },
      { onSuccess: ({ id }) => navigation.navigate('ExamAttempt', { attemptId: id }) },
    );
  }

  return (
    <Page
      gap="xl"
      header={<FlowHeader exitKind="back" title={localizeText(exam.title)} subtitle={exam.type} />}
      footer={
        <Button
          label={t('common.continue')}
          trailingIcon={arrowRightIcon}
          isLoading={creation.isPending}
          onPress={openAttempt}
        />
      }
    >
      <AttemptHistory query={historyQuery} />
      <Column gap="sm">
        <Text role="heading" variant="section">
          {t('exams.tests.question')}
        </Text>
        <Column role="radiogroup" gap="xs">
          <OptionRow
            label={t('exams.tests.wholeTest')}
            description={formatLength(exam.sections)}
            state={selectedSection === null ? 'selected' : 'idle'}
            trailing={<Icon icon={stopwatchPicture} size={48} />}
            onPress={() => setSelectedSection(null)}
          />
          <Text variant="label" color="secondary" style={{ marginTop: spacing.sm }}>
            {t('exams.tests.singleSection')}
          </Text>
          {exam.sections.map(({ section, questionCount, minutes }) => (
            <OptionRow
              key={section}
              label={t(`exams.sections.${section}`)}
              description={`${t('exams.questionCount', { count: questionCount })} · ${formatMinutes(minutes)}`}
              state={selectedSection === section ? 'selected' : 'idle'}
              trailing={<SectionTile section={section} />}
              onPress={() => setSelectedSection(section)}
            />
          ))}
        </Column>
      </Column>
    </Page>
  );
}
