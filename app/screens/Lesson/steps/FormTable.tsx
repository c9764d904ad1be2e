import { sumBy, unzip } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { EmphasizedText } from '@/components/EmphasizedText';
import { Card, Divider, Row, spacing } from '@/design-system';
import { stripEmphasis } from '@/domain/emphasis';
import { getMaxWordLength } from '@/domain/wordLength';

/** An estimate in points for `bodySmall`. */
const CHARACTER_WIDTH = 8;
/** Allows for a word of wide letters. */
const COLUMN_TOLERANCE = 10;
const COLUMN_GAP = spacing.sm;

/** A column is as wide as its longest word, and its longest cell decides its share of the rest. */
function getColumnStyle(cells: string[], fontScale: number): { width: number; flexGrow: number } {
  return {
    width: (getMaxWordLength(...cells) * CHARACTER_WIDTH + COLUMN_TOLERANCE) * fontScale,
    flexGrow: Math.max(...cells.map((cell) => stripEmphasis(cell).length)),
  };
}

/** A table of word forms. It scrolls sideways when it would otherwise split a word. */
export function FormTable({ table }: { table: string[][] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyles = unzip(table).map((cells) => getColumnStyle(cells, fontScale));
  const width = sumBy(columnStyles, (style) => style.width + COLUMN_GAP) - COLUMN_GAP;

  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        role="table"
        alwaysBounceHorizontal={false}
        contentContainerStyle={[styles.rows, { width }]}
      >
        {table.map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            <Row accessible role="row" style={styles.row}>
              {row.map((cell, columnIndex) => (
                <EmphasizedText
                  key={columnIndex}
                  role="cell"
                  variant="bodySmall"
                  weight={columnIndex === 0 ? 'regular' : 'semibold'}
                  emphasis={{ color: 'brand', weight: 'bold' }}
                  style={columnStyles[columnIndex]}
                >
                  {cell}
                </EmphasizedText>
              ))}
            </Row>
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  rows: { flexGrow: 1, flexDirection: 'column', gap: spacing.xs, paddingVertical: spacing.sm },
  row: { gap: COLUMN_GAP },
});
