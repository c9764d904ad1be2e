import { useEffect, useState } from 'react';

import type { GameStateMessage } from '@/api/generated';

const FEEDBACK_DURATION_MS = 1_200;

/** Returns the server's prompt index, except that an answered question stays for its feedback. */
export function useDisplayedPromptIndex(state: GameStateMessage | undefined): number {
  const { promptIndex = 0, walls = [] } = state ?? {};
  const [revealedIndex, setRevealedIndex] = useState(0);
  const isShowingFeedback = promptIndex > walls.length && promptIndex !== revealedIndex;

  useEffect(() => {
    if (!isShowingFeedback) return;
    const timeout = setTimeout(() => setRevealedIndex(promptIndex), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isShowingFeedback, promptIndex]);

  return isShowingFeedback ? promptIndex - 1 : promptIndex;
}
