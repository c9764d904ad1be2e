import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Entrance, spacing } from '@/design-system';

/** One of a step's cards, which enter one after another and end in a speaker button. */
export function ItemCard({ index, children }: { index: number; children: ReactNode }): ReactNode {
  return (
    <Entrance index={index}>
      <Card style={styles.card}>{children}</Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.xxs },
});
