import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WallRead } from '@/api/generated';
import { PronunciationSheet } from '@/components/speech/PronunciationSheet';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { IconTile, ListGroup, ListRow } from '@/design-system';
import { listWallsToPractice } from '@/domain/game';

/** The words that stopped the runner. Each one opens a scored pronunciation exercise. */
export function PracticeWords({ walls }: { walls: WallRead[] }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState({ text: '', isOpen: false });
  const wallsToPractice = listWallsToPractice(walls);
  if (wallsToPractice.length === 0) return null;

  return (
    <>
      <ListGroup title={t('game.summary.practice')}>
        {wallsToPractice.map(({ text }) => (
          <ListRow
            key={text}
            title={text}
            leading={<IconTile icon={microphoneIcon} fill="lemon" size={32} />}
            trailing={<SpeakButton source={{ text, targetLang: 'en' }} />}
            onPress={() => setSheet({ text, isOpen: true })}
          />
        ))}
      </ListGroup>
      <PronunciationSheet
        targetLang="en"
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        {...sheet}
      />
    </>
  );
}
