import type { ReactNode } from 'react';

import type { DrillPhrase } from '@/api/generated';
import { SaveCardButton } from '@/components/vocabulary/SaveCardButton';
import { createCardContent } from '@/database/cards';
import { Card, Column, Row, Text } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useLocalization } from '@/hooks/useLocalization';

interface CardOfferProps {
  phrase: DrillPhrase;
  displayedWord: string;
}

/** Offers a word as a card. A word that the course does not translate is saved with its phrase. */
export function CardOffer({ phrase, displayedWord }: CardOfferProps): ReactNode {
  const { targetLang } = useActiveEnrollment();
  const { findTranslation } = useLocalization();
  // As an object key, the Spanish word "constructor" would find a member of the prototype.
  const entry = new Map(Object.entries(phrase.glossary)).get(displayedWord);
  const content = entry
    ? createCardContent(targetLang, entry)
    : { targetLang, word: phrase.text, translation: phrase.translation, example: '' };

  const translation = findTranslation(content.translation);
  if (!translation) return null;
  return (
    <Card>
      <Row gap="sm">
        <Column flex={1}>
          <Text weight="semibold">{content.word}</Text>
          <Text variant="bodySmall" color="secondary">
            {translation}
          </Text>
        </Column>
        <SaveCardButton content={content} size="icon" />
      </Row>
    </Card>
  );
}
