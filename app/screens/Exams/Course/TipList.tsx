import type { ReactNode } from 'react';

import type { ExamTip } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { Card, Row, Text } from '@/design-system';

import { Avatar } from '../Avatar';

export function TipList({ tips }: { tips: ExamTip[] }): ReactNode {
  return tips.map(({ heading, text }, index) => (
    <Card key={heading} gap="xs">
      <Row gap="xs">
        <Avatar size={28} tone="brand" content={String(index + 1)} />
        <Text role="heading" variant="cardTitle">
          {heading}
        </Text>
      </Row>
      <EmphasizedText>{text}</EmphasizedText>
    </Card>
  ));
}
