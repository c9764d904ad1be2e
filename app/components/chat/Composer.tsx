import sendIcon from '@iconify-icons/fluent/arrow-up-24-filled';
import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Text } from '@/design-system';
import type { LiveTranscript } from '@/hooks/speech/useLiveTranscript';

import { LearnerBubble } from './Bubbles';
import { createDraft, EMPTY_DRAFT } from './draft';
import { InputBar, MessageInput } from './InputBar';
import { SendError } from './SendError';
import type { Conversation } from './useConversation';
import { RecorderBar } from '../speech/RecorderBar';
import { RecorderMeter } from '../speech/RecorderMeter';
import { RecordingError } from '../speech/RecordingError';

interface ComposerProps {
  conversation: Conversation;
  transcription: LiveTranscript;
  placeholder: string;
  /** Tells what releasing the microphone button does. */
  recordingHint: string;
}

/** The text field and microphone of a conversation, with the live transcript and their errors. */
export function Composer({
  conversation,
  transcription,
  placeholder,
  recordingHint,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { draft, pendingDraft, sendError, setDraft, sendDraft } = conversation;
  const { recorder, partialTranscript } = transcription;
  const isRecording = recorder.status === 'starting' || recorder.status === 'recording';
  const isPending = pendingDraft !== null;
  const canSend = !isPending && recorder.status === 'idle' && draft.text.trim() !== '';

  function editDraft(text: string): void {
    if (isPending) return;
    transcription.dismissError();
    setDraft(createDraft(text));
  }

  function submitDraft(): void {
    if (!canSend) return;
    transcription.dismissError();
    sendDraft(draft);
  }

  return (
    <Column gap="xs">
      <RecordingError error={transcription.error} onResend={transcription.resendRecording} />
      {sendError && <SendError error={sendError} onRetry={submitDraft} />}
      {partialTranscript !== '' && (
        <LearnerBubble text={`${partialTranscript}…`} correction={null} />
      )}
      {isRecording && (
        <Text variant="caption" color="secondary" align="center">
          {recordingHint}
        </Text>
      )}
      <InputBar isRecording={isRecording}>
        {isRecording ? (
          <RecorderMeter recorder={recorder} />
        ) : (
          <MessageInput
            value={isPending ? '' : draft.text}
            placeholder={isPending ? t('tutor.replying') : placeholder}
            onChangeText={editDraft}
            onSubmitEditing={submitDraft}
          />
        )}
        {canSend && draft.isSpoken && (
          <IconButton
            size={32}
            icon={dismissIcon}
            label={t('tutor.input.discard')}
            onPress={() => setDraft(EMPTY_DRAFT)}
          />
        )}
        {canSend ? (
          <IconButton
            variant="brand"
            size={48}
            icon={sendIcon}
            label={t('tutor.input.send')}
            onPress={submitDraft}
          />
        ) : (
          <RecorderBar isCompact recorder={recorder} disabled={isPending} />
        )}
      </InputBar>
    </Column>
  );
}
