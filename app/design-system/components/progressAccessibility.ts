import { clamp } from 'es-toolkit';
import type { AccessibilityProps } from 'react-native';

export function getProgressAccessibilityProps(label: string, fraction: number): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // A fractional value crashes Android.
    'aria-valuenow': Math.round(clamp(fraction, 0, 1) * 100),
  };
}
