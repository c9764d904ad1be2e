import starIcon from '@iconify-icons/fluent/star-24-regular';
import starPicture from '@iconify-icons/fluent-emoji-flat/star';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row } from '@/design-system';
import { MAX_STAR_COUNT } from '@/domain/game';

export function Star({ isEarned, size }: { isEarned: boolean; size: number }): ReactNode {
  return <Icon icon={isEarned ? starPicture : starIcon} size={size} color="outline" />;
}

export function Stars({ count, size }: { count: number; size: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('game.stars', { number: count, total: MAX_STAR_COUNT })}
    >
      {range(MAX_STAR_COUNT).map((index) => (
        <Star key={index} isEarned={index < count} size={size} />
      ))}
    </Row>
  );
}
