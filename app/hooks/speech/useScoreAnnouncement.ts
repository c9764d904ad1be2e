import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getScoreTone, isPassingScore } from '@/domain/pronunciation';
import { i18n } from '@/i18n';
import { useServices } from '@/services/context';

/** Reports each new `score` through haptics and the screen reader. */
export function useScoreAnnouncement(score: number | undefined): void {
  const { haptics } = useServices();
  useEffect(() => {
    if (score === undefined) return;
    haptics.playPattern(isPassingScore(score) ? 'success' : 'failure');
    const verdict = i18n.t(`speech.verdicts.${getScoreTone(score)}`);
    AccessibilityInfo.announceForAccessibility(
      `${verdict} ${score} ${i18n.t('speech.scoreScale')}`,
    );
  }, [haptics, score]);
}
