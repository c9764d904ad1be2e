import type { ReactNode } from 'react';

import { radii, spacing, typography, useTheme } from '@/design-system';
import { parseTimeOfDay, serializeTimeOfDay } from '@/domain/timeOfDay';
import type { TimePickerProps } from '@/services/TimePicker';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={serializeTimeOfDay(value)}
      onChange={({ target }) => target.value && onChange(parseTimeOfDay(target.value))}
      style={{
        padding: spacing.md,
        border: 'none',
        borderRadius: radii.card,
        background: colors.raised,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: typography.hero.fontFamily,
        fontSize: typography.hero.fontSize,
        textAlign: 'center',
      }}
    />
  );
}
