import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { listWordsOfDay } from '@/api/generated';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { SectionFallback } from '@/components/states/SectionFallback';
import { ExampleText } from '@/components/vocabulary/ExampleText';
import { SaveCardButton } from '@/components/vocabulary/SaveCardButton';
import { createCardContent } from '@/database/cards';
import { Card, Column, Divider, Row, Text } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLocalization } from '@/hooks/useLocalization';

export function WordOfDayCard({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const { localizeText, findTranslation } = useLocalization();
  const { targetLang, level } = useActiveEnrollment();
  const wordsQuery = useCachedQuery(
    `wordsOfDay/${targetLang}/${level}`,
    async (signal) => (await listWordsOfDay({ query: { targetLang, level }, signal })).data,
  );
  const entry = wordsQuery.data?.find(({ date }) => date === today);

  if (!entry) {
    // The stored words end after a month offline.
    const error = wordsQuery.data ? new ApiError('offline') : wordsQuery.error;
    return (
      <SectionFallback
        title={t('home.wordOfDay')}
        query={{ ...wordsQuery, error }}
        skeletonHeight={160}
      />
    );
  }
  const exampleTranslation = findTranslation(entry.example.translation);
  return (
    <Card gap="xs">
      <Row gap="xs">
        <Column flex={1}>
          <Text role="heading" variant="label" color="brand">
            {t('home.wordOfDay')}
          </Text>
          <Text variant="section">{bindPunctuation(entry.word)}</Text>
          <Text variant="bodySmall" color="secondary">
            {localizeText(entry.definition)}
          </Text>
        </Column>
        <SpeakButton source={{ text: entry.word }} variant="secondary" />
      </Row>
      <Divider />
      <Row gap="xs">
        <ExampleText text={entry.example.text} translation={exampleTranslation} weight="medium" />
        <SaveCardButton
          size="icon"
          content={createCardContent(targetLang, { ...entry, translation: entry.definition })}
        />
      </Row>
    </Card>
  );
}
