import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExamSection, ExamType } from '@/api/generated';
import { Card, Column, Halo, Icon, ProgressBar, spacing, Text } from '@/design-system';

import { SECTION_ARTWORK } from '../sections';

interface SectionCardProps {
  examType: ExamType;
  section: ExamSection;
  finishedCount: number;
  lessonCount: number;
}

export function SectionCard({
  examType,
  section,
  finishedCount,
  lessonCount,
}: SectionCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, fill } = SECTION_ARTWORK[section];
  return (
    <Card
      fill={fill}
      gap="xxxl"
      style={styles.card}
      onPress={() => navigation.navigate('ExamSection', { examType, section })}
    >
      <Halo diameter={116} style={styles.artwork}>
        <Icon icon={icon} size={72} />
      </Halo>
      <Column>
        <Text variant="cardTitle" weight="extrabold" numberOfLines={1} adjustsFontSizeToFit>
          {t(`exams.sections.${section}`)}
        </Text>
        <Text variant="bodySmall" weight="medium">
          {t('exams.lessons.progress', { finishedCount, lessonCount })}
        </Text>
      </Column>
      <ProgressBar
        label={t('common.progress')}
        fraction={finishedCount / lessonCount}
        style={styles.progress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 136, justifyContent: 'space-between' },
  artwork: { position: 'absolute', right: spacing.xxs, bottom: -spacing.xxs },
  progress: { width: '42%' },
});
