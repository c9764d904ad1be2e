import { debounce } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useServices } from '@/services/context';

import { isMeterSilent } from './levelMeter';
import { useMicrophonePermission } from './useMicrophonePermission';
import type { Recorder } from './useRecorder';

// Closing the microphone discards its last, partly filled buffer, which holds the last syllable.
export const RELEASE_DELAY_MS = 150;

interface HoldToRecordOptions {
  recorder: Recorder;
  isDisabled: boolean;
  onPermissionDenied: () => void;
}

/**
 * Returns the props of a View that records while it is held. With a screen reader, one tap starts
 * and the next stops. Pressable does not fit: it ends a press when the finger drifts.
 */
export function useHoldToRecord(options: HoldToRecordOptions): ViewProps {
  const { recorder, isDisabled, onPermissionDenied } = options;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const permission = useMicrophonePermission();
  const isActive = recorder.status === 'starting' || recorder.status === 'recording';
  const isEnabled = isActive || (!isDisabled && recorder.status === 'idle');
  const { stopRecording } = recorder;
  const scheduleStop = useMemo(
    () =>
      debounce(() => {
        stopRecording();
        haptics.playPattern('tap');
      }, RELEASE_DELAY_MS),
    [haptics, stopRecording],
  );

  function startRecording(): void {
    if (permission.status === 'denied') return onPermissionDenied();
    haptics.playPattern('tap');
    scheduleStop.cancel();
    recorder.startRecording();
  }

  function toggleRecording(): void {
    if (isActive) stopRecording();
    else if (isEnabled) startRecording();
  }

  return {
    accessible: true,
    role: 'button',
    'aria-disabled': !isEnabled,
    'aria-busy': recorder.status === 'processing',
    accessibilityHint: t('speech.recordHint'),
    // VoiceOver calls onAccessibilityTap, and TalkBack the action.
    onAccessibilityTap: toggleRecording,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: toggleRecording,
    onStartShouldSetResponder: () => isEnabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant() {
      startRecording();
      // On Android, true keeps an enclosing scroll view from taking the touch.
      return true;
    },
    onResponderRelease() {
      scheduleStop();
      // After a silence no syllable is left to wait for.
      if (isMeterSilent(recorder.meter)) scheduleStop.flush();
    },
    onResponderTerminate: stopRecording,
  };
}
