import lightbulbIcon from '@iconify-icons/fluent/lightbulb-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAttemptRead, ExamNextStep, ExamResult, ExamSection } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { Button, Card, HeroPage, Icon, Row, Text } from '@/design-system';

import { AffiliationNotice } from '../AffiliationNotice';
import { CriterionBars } from '../CriterionBars';
import { useExamFormat } from '../useExamFormat';
import { ResultHero } from './ResultHero';
import { SectionScoreRow } from './SectionScoreRow';

function NextStepCard({ nextStep }: { nextStep: ExamNextStep }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="xxs">
      <Row gap="xs">
        <Icon icon={lightbulbIcon} size={18} color="brand" />
        <Text role="heading" variant="label" color="brand">
          {t('exams.result.nextStep')}
        </Text>
      </Row>
      <Text>{t(`exams.advice.${nextStep.skill}`)}</Text>
    </Card>
  );
}

export function ResultPage({
  attempt,
  result,
}: {
  attempt: ExamAttemptRead;
  result: ExamResult;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTitle, formatDay, formatMinutes } = useExamFormat();
  const { sectionScores, nextStep, maxBand } = result;
  const sections = sectionScores.map(({ section }) => section);
  const [firstSection] = sections;
  const duration = formatMinutes(Math.ceil(attempt.elapsedSeconds / 60));
  const subtitle = `${formatDay(attempt.finishedAt ?? attempt.startedAt)} · ${duration}`;
  const openReview = (section: ExamSection): void =>
    navigation.navigate('ExamReview', { attemptId: attempt.id, sections, section });

  const footer = (
    <Row gap="xs" align="stretch">
      {firstSection && (
        <Button
          variant="secondary"
          label={t('exams.review.title')}
          onPress={() => openReview(firstSection)}
        />
      )}
      <Button
        label={nextStep ? t(`exams.result.practice.${nextStep.section}`) : t('common.done')}
        onPress={() =>
          nextStep
            ? navigation.navigate('ExamLesson', {
                examType: attempt.type,
                lessonId: nextStep.lessonId,
              })
            : navigation.goBack()
        }
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <HeroPage
      header={<FlowHeader title={formatTitle(attempt)} subtitle={subtitle} />}
      hero={<ResultHero result={result} />}
      footer={footer}
    >
      {sectionScores.map((score) => (
        <SectionScoreRow
          key={score.section}
          score={score}
          maxBand={maxBand}
          onPress={() => openReview(score.section)}
        />
      ))}
      {sections.length < attempt.sections.length && (
        <Text variant="bodySmall" color="secondary">
          {t('exams.result.omittedSections')}
        </Text>
      )}
      {nextStep && <NextStepCard nextStep={nextStep} />}
      {sectionScores
        .filter(({ criteria }) => criteria.length > 0)
        .map(({ section, criteria }) => (
          <Card key={section} gap="sm">
            <Text role="heading" variant="label" color="secondary">
              {t(`exams.sections.${section}`)}
            </Text>
            <CriterionBars criteria={criteria} />
          </Card>
        ))}
      <AffiliationNotice examType={attempt.type} />
    </HeroPage>
  );
}
