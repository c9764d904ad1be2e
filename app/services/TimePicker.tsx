import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Card, Text, useTheme } from '@/design-system';

export interface TimePickerProps {
  label: string;
  locale: string;
  value: Date;
  onChange: (value: Date) => void;
}

/** iOS shows its wheels inline. Android has only a dialog, which a tap on the time opens. */
export function NativeTimePicker({ label, locale, value, onChange }: TimePickerProps): ReactNode {
  const { scheme } = useTheme();
  const pickerProps = {
    mode: 'time',
    value,
    onValueChange: (_: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="spinner"
        locale={locale}
        themeVariant={scheme}
        style={{ alignSelf: 'center' }}
      />
    );
  }
  return (
    <Card accessibilityHint={label} onPress={() => DateTimePickerAndroid.open(pickerProps)}>
      <Text variant="hero" color="brand" align="center">
        {value.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}
      </Text>
    </Card>
  );
}
