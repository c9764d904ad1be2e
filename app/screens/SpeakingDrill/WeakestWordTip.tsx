import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WordScore } from '@/api/generated';
import { MascotAvatar } from '@/components/Mascot';
import { Row, Span, Text } from '@/design-system';
import { getScoreTone, listWeakWords, stripOuterPunctuation } from '@/domain/pronunciation';
import { useLocalization } from '@/hooks/useLocalization';

import { useWordHelp } from './useWordHelp';

export function WeakestWordTip({ wordScores }: { wordScores: WordScore[] }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const [weakestWord] = listWeakWords(wordScores);
  const word = weakestWord && stripOuterPunctuation(weakestWord.word);
  const tip = useWordHelp(word).data?.tip;

  return (
    <Row gap="sm">
      <MascotAvatar size={40} />
      {weakestWord && tip ? (
        <Text variant="bodySmall">
          <Span weight="bold" color={getScoreTone(weakestWord.score)}>
            {word}
          </Span>
          <Span weight="bold">{` · /${tip.sound}/ `}</Span>
          {localizeText(tip.advice)}
        </Text>
      ) : (
        <Text variant="bodySmall">{t('drill.wordHint')}</Text>
      )}
    </Row>
  );
}
