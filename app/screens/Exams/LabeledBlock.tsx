import type { ReactNode } from 'react';

import { Column, Text, type TextColor } from '@/design-system';

interface LabeledBlockProps {
  label: string;
  color?: TextColor;
  children: ReactNode;
}

export function LabeledBlock({
  label,
  color = 'secondary',
  children,
}: LabeledBlockProps): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="label" color={color}>
        {label}
      </Text>
      {children}
    </Column>
  );
}
