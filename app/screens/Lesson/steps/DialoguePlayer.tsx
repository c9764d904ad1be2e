import type { ReactNode } from 'react';

import type { Listening, TargetLanguage } from '@/api/generated';
import { ClipPlayer } from '@/components/speech/ClipPlayer';
import { Card } from '@/design-system';
import type { ClipPlayerOptions } from '@/hooks/speech/useClipPlayer';

interface DialoguePlayerProps extends Omit<ClipPlayerOptions, 'source'> {
  listening: Listening;
  targetLang: TargetLanguage;
}

export function DialoguePlayer({
  listening,
  targetLang,
  ...options
}: DialoguePlayerProps): ReactNode {
  const source = listening.lines.map(({ speaker, text }) => ({
    text,
    targetLang,
    voice: listening.speakers[speaker],
  }));
  return (
    <Card>
      <ClipPlayer hasSpeedToggle source={source} {...options} />
    </Card>
  );
}
