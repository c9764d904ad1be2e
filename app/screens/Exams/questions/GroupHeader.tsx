import type { ReactNode } from 'react';

import type { ExamQuestionGroup } from '@/api/generated';
import { Column, Text } from '@/design-system';

import { Figure } from '../figures/Figure';

export function GroupHeader({ group }: { group: ExamQuestionGroup }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="bodySmall" weight="semibold" color="brand">
        {group.instructions}
      </Text>
      {group.heading && <Text weight="bold">{group.heading}</Text>}
      <Figure figure={group.figure} />
    </Column>
  );
}
