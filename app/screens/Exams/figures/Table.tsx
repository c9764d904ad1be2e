import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExamTable } from '@/api/generated';
import { Divider, Row, spacing, Text } from '@/design-system';
import { GAP_MARKER } from '@/domain/questions';

export function Table({ table }: { table: ExamTable }): ReactNode {
  return (
    <View>
      {[table.columns, ...table.rows].map((cells, rowIndex) => (
        <View key={rowIndex} accessible>
          {rowIndex > 0 && <Divider />}
          <Row gap="xs" align="flex-start" style={styles.row}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={columnIndex}
                variant="bodySmall"
                weight={rowIndex === 0 ? 'bold' : 'regular'}
                color={rowIndex === 0 ? 'secondary' : 'text'}
                style={styles.cell}
              >
                {cell.replace(` ${GAP_MARKER}`, `\u00a0${GAP_MARKER}`)}
              </Text>
            ))}
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs }, cell: { flex: 1 } });
