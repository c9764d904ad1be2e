import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExamPartReview } from '@/api/generated';
import { getExamReviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { FlowHeader } from '@/components/Headers';
import { CollapsiblePassage } from '@/components/questions/CollapsiblePassage';
import { ClipPlayer } from '@/components/speech/ClipPlayer';
import { QueryFallback } from '@/components/states/QueryStates';
import { Column, Icon, OptionCard, Page, Row, spacing, Text } from '@/design-system';
import type { ScreenProps } from '@/navigators/types';

import { GroupHeader } from '../questions/GroupHeader';
import { SECTION_ARTWORK } from '../sections';
import { AnswerCard } from './AnswerCard';
import { hasMaterial, listReviewRows, type ReviewRow } from './reviewRows';

function PartMaterial({
  part: { title, audio, passage, script },
}: {
  part: ExamPartReview;
}): ReactNode {
  const { t } = useTranslation();
  const paragraphs = [
    ...passage.map(({ label, text }) => (label ? `**${label}**  ${text}` : text)),
    ...script.map(({ speaker, text }) => `**${speaker}:** ${text}`),
  ];
  return (
    <>
      {audio?.url && (
        <ClipPlayer source={{ audioUrl: audio.url, durationSeconds: audio.durationSeconds }} />
      )}
      <CollapsiblePassage
        title={script.length > 0 ? t('exams.review.transcript') : title}
        text={paragraphs.join('\n')}
      />
    </>
  );
}

function PartHeader({ part }: { part: ExamPartReview }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.partHeader}>
      <Text role="heading" variant="cardTitle">
        {part.title}
      </Text>
      {!part.isScored && (
        <Text variant="bodySmall" color="secondary">
          {t('exams.review.trialQuestions')}
        </Text>
      )}
      {hasMaterial(part) && <PartMaterial part={part} />}
    </Column>
  );
}

function renderRow({ item }: { item: ReviewRow }): ReactElement {
  // The key keeps a recycled cell from inheriting a playing clip or an expanded passage.
  return (
    <Column key={item.key} style={styles.row}>
      {item.type === 'part' && <PartHeader part={item.part} />}
      {item.type === 'group' && <GroupHeader group={item.group} />}
      {item.type === 'answer' && <AnswerCard {...item.answer} />}
    </Column>
  );
}

export function ExamReviewScreen({ navigation, route }: ScreenProps<'ExamReview'>): ReactNode {
  const { attemptId, sections, section } = route.params;
  const { t } = useTranslation();
  const query = useQuery(getExamReviewOptions({ path: { attemptId, section } }));
  return (
    <Page
      isScrollable={false}
      gap="xs"
      header={
        <FlowHeader
          exitKind="back"
          title={t('exams.review.title')}
          subtitle={t(`exams.sections.${section}`)}
        />
      }
    >
      {sections.length > 1 && (
        <Row role="radiogroup" gap="xs">
          {sections.map((option) => (
            <OptionCard
              key={option}
              aria-label={t(`exams.sections.${option}`)}
              state={option === section ? 'selected' : 'idle'}
              onPress={() => navigation.setParams({ section: option })}
              style={styles.sectionOption}
            >
              <Icon icon={SECTION_ARTWORK[option].icon} size={28} />
            </OptionCard>
          ))}
        </Row>
      )}
      {query.data ? (
        <FlashList
          key={section}
          data={listReviewRows(query.data)}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={renderRow}
          showsVerticalScrollIndicator={false}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  partHeader: { paddingTop: spacing.xs },
  sectionOption: { flex: 1, minHeight: 48, padding: spacing.xs, alignItems: 'center' },
});
