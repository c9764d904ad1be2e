import layerIcon from '@iconify-icons/fluent/layer-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CourseSwitcher } from '@/components/courses/CourseSwitcher';
import { TitleHeader } from '@/components/Headers';
import { Entrance, IconTile, ListGroup, ListRow, Page, spacing } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useDeckSummary } from '@/hooks/useDeckSummary';

import { DrillCard, ExamsCard, GameCard, QuizCard, ScenariosCard } from './PracticeCards';

function CardsWithGame(): ReactNode {
  return (
    <>
      <Entrance>
        <GameCard />
      </Entrance>
      <Entrance index={1} style={styles.row}>
        <DrillCard width="half" />
        <QuizCard />
      </Entrance>
      <Entrance index={2} style={styles.row}>
        <ScenariosCard />
        <ExamsCard width="half" />
      </Entrance>
    </>
  );
}

function CardsWithoutGame(): ReactNode {
  return (
    <>
      <Entrance>
        <DrillCard width="full" />
      </Entrance>
      <Entrance index={1} style={styles.row}>
        <QuizCard />
        <ScenariosCard />
      </Entrance>
      <Entrance index={2}>
        <ExamsCard width="full" />
      </Entrance>
    </>
  );
}

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetLang } = useActiveEnrollment();
  const deck = useDeckSummary().data;
  const formatDueCount = (count: number): string =>
    count > 0 ? t('flashcards.dueCount', { count }) : t('practice.noCardsDue');

  return (
    <Page
      hasTabBar
      header={<TitleHeader title={t('common.tabs.Practice')} trailing={<CourseSwitcher />} />}
    >
      {targetLang === 'en' ? <CardsWithGame /> : <CardsWithoutGame />}
      <Entrance index={3}>
        <ListGroup>
          <ListRow
            leading={<IconTile icon={layerIcon} fill="violet" />}
            title={t('flashcards.title')}
            subtitle={deck && formatDueCount(deck.dueCount)}
            onPress={() => navigation.navigate('Flashcards')}
          />
        </ListGroup>
      </Entrance>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
