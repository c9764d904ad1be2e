import checkPicture from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import { useNavigation } from '@react-navigation/native';
import { meanBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeechAttemptRead, WordScore } from '@/api/generated';
import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { StatTile, XpTile } from '@/components/progress/StatTiles';
import { WordScores } from '@/components/speech/WordScores';
import { StateView } from '@/components/states/StateView';
import { Button, Card, Page, Row, Text } from '@/design-system';
import { BASE_XP } from '@/domain/activities';
import { isPassingScore, listWeakWords, stripOuterPunctuation } from '@/domain/pronunciation';

const MAX_WEAK_WORD_COUNT = 4;

function listWeakestWords(attempts: SpeechAttemptRead[]): WordScore[] {
  const weakWords = listWeakWords(attempts.flatMap(({ wordScores }) => wordScores)).map(
    (wordScore) => ({ ...wordScore, word: stripOuterPunctuation(wordScore.word) }),
  );
  return uniqBy(weakWords, ({ word }) => word.toLowerCase()).slice(0, MAX_WEAK_WORD_COUNT);
}

interface DrillSummaryProps {
  /** The best attempt at each phrase that was not skipped. */
  attempts: SpeechAttemptRead[];
  phraseCount: number;
  onRestart: () => void;
}

export function DrillSummary({ attempts, phraseCount, onRestart }: DrillSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passedCount = attempts.filter(({ score }) => isPassingScore(score)).length;
  const weakestWords = listWeakestWords(attempts);
  const footer = (
    <Row gap="xs">
      <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button label={t('drill.summary.restart')} onPress={onRestart} style={{ flex: 1 }} />
    </Row>
  );

  if (attempts.length === 0) {
    return (
      <Page footer={footer}>
        <StateView
          pose="listening"
          title={t('drill.skipped.title')}
          message={t('drill.skipped.message')}
        />
      </Page>
    );
  }
  return (
    <CelebrationPage title={t('drill.summary.title')} subtitle={t('drill.title')} footer={footer}>
      <Row gap="xs" align="stretch">
        <XpTile xp={passedCount * BASE_XP.drillPhrase} />
        <StatTile
          picture={checkPicture}
          value={`${passedCount}/${phraseCount}`}
          label={t('drill.summary.passed')}
        />
        <StatTile
          value={Math.round(meanBy(attempts, ({ score }) => score))}
          label={t('drill.summary.average')}
        />
      </Row>
      {weakestWords.length > 0 && (
        <Card gap="sm">
          <Text role="heading" variant="label" color="secondary" align="center">
            {t('drill.summary.weakWords')}
          </Text>
          <WordScores wordScores={weakestWords} />
        </Card>
      )}
    </CelebrationPage>
  );
}
