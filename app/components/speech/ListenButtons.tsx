import type { ReactNode } from 'react';

import type { TargetLanguage } from '@/api/generated';
import { Row } from '@/design-system';

import { SpeakButton } from './SpeakButton';

interface ListenButtonsProps {
  text: string;
  targetLang?: TargetLanguage;
  autoPlay?: boolean;
}

/** Plays a phrase that the learner is about to say, at normal or slow speed. */
export function ListenButtons({ autoPlay, ...source }: ListenButtonsProps): ReactNode {
  return (
    <Row gap="sm" justify="center">
      <SpeakButton source={source} variant="inverse" size={56} autoPlay={autoPlay} />
      <SpeakButton source={{ ...source, speed: 'slow' }} variant="secondary" size={56} />
    </Row>
  );
}
