import { noop } from 'es-toolkit';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const PATTERNS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export interface Haptics {
  playPattern(pattern: keyof typeof PATTERNS): void;
}

export const nativeHaptics: Haptics = {
  // A device without a vibration motor rejects the call.
  playPattern: (pattern) => void PATTERNS[pattern]().catch(noop),
};
