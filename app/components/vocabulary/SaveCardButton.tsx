import bookmarkAddIcon from '@iconify-icons/fluent/bookmark-add-24-filled';
import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CardContent, createCard } from '@/database/cards';
import { getRecord } from '@/database/records';
import { Button, IconButton } from '@/design-system';
import { getWordId } from '@/domain/words';
import { useLocalMutation, useLocalQuery } from '@/hooks/useDatabase';

interface SaveCardButtonProps {
  content: CardContent;
  /** `icon` is a round button without a visible label. */
  size?: 'large' | 'medium' | 'small' | 'icon';
}

/** Creates a card that is due at once. It is disabled when the word already has a card. */
export function SaveCardButton({ content, size = 'small' }: SaveCardButtonProps): ReactNode {
  const { t } = useTranslation();
  const cardId = getWordId(content.targetLang, content.word);
  const { data: card } = useLocalQuery(['card', cardId], (connection) =>
    getRecord(connection, 'card', cardId),
  );
  const creation = useLocalMutation((connection) => createCard(connection, content, new Date()));

  const props = {
    variant: 'secondary',
    icon: card ? checkmarkIcon : bookmarkAddIcon,
    label: card ? t('flashcards.saved') : t('flashcards.save'),
    disabled: Boolean(card),
    onPress: () => creation.mutate(),
  } as const;
  return size === 'icon' ? <IconButton {...props} /> : <Button size={size} {...props} />;
}
