import type { ReactNode } from 'react';

import { Column, Entrance, HeroPage, spacing, Text } from '@/design-system';

/** What the flow supplies around each question. */
export interface QuestionLayout {
  header: ReactNode;
  label: string;
  context?: ReactNode;
  /** Replaces the footer once the answer is checked. */
  feedback: ReactNode;
}

interface QuestionPageProps {
  layout: QuestionLayout;
  instruction: string;
  footer: ReactNode;
  children: ReactNode;
}

export function QuestionPage({
  layout: { header, label, context, feedback },
  instruction,
  footer,
  children,
}: QuestionPageProps): ReactNode {
  return (
    <HeroPage header={header} footer={!feedback && footer} bottomPanel={feedback}>
      {context}
      <Column gap="xxs">
        <Text variant="label" color="brand">
          {label}
        </Text>
        <Text weight="medium" color="secondary">
          {instruction}
        </Text>
      </Column>
      <Entrance style={{ flexGrow: 1, gap: spacing.md }}>{children}</Entrance>
    </HeroPage>
  );
}
