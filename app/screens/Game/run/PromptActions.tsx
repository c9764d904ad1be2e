import skipIcon from '@iconify-icons/fluent/next-24-filled';
import speakerIcon from '@iconify-icons/fluent/speaker-2-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/design-system';

import type { Run } from './useGameRun';
import type { RunAudio } from './useRunAudio';

interface PromptActionsProps {
  run: Run;
  audio: RunAudio;
  isAnswered: boolean;
}

export function PromptActions({ run, audio, isAnswered }: PromptActionsProps): ReactNode {
  const { t } = useTranslation();
  const { state, connection, interruption } = run;
  const isDisabled = isAnswered || interruption !== null;
  return (
    <Row wrap justify="center">
      <Button
        variant="text"
        size="small"
        icon={speakerIcon}
        label={t('speech.listen')}
        disabled={isDisabled || audio.isPlayingPrompt}
        onPress={audio.playPrompt}
      />
      <Button
        variant="text"
        size="small"
        icon={skipIcon}
        label={t('game.run.skip', { seconds: state.penaltyMs / 1000 })}
        disabled={isDisabled}
        onPress={() => connection.skipPrompt(state.promptIndex)}
      />
    </Row>
  );
}
