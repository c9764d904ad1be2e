import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardContent } from '@/database/cards';
import { Text } from '@/design-system';

/** "Noun · feminine". Renders nothing for an entry without a part of speech. */
export function PartOfSpeechLabel({
  entry: { partOfSpeech, gender },
}: {
  entry: Pick<CardContent, 'partOfSpeech' | 'gender'>;
}): ReactNode {
  const { t } = useTranslation();
  if (!partOfSpeech) return null;
  const parts = [
    t(`flashcards.partsOfSpeech.${partOfSpeech}`),
    gender && t(`flashcards.genders.${gender}`),
  ];
  return (
    <Text variant="label" color="secondary">
      {compact(parts).join(' · ')}
    </Text>
  );
}
