import lightbulbIcon from '@iconify-icons/fluent/lightbulb-24-filled';
import type { ReactNode } from 'react';

import { Icon, Row, Text } from '@/design-system';

export function Tip({ children }: { children: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={lightbulbIcon} size={20} color="brand" />
      <Text variant="bodySmall" color="secondary">
        {children}
      </Text>
    </Row>
  );
}
