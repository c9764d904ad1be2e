import { Fragment, type ReactNode } from 'react';

import type { GrammarNote } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { getPicture } from '@/components/pictures';
import { StepPage } from '@/components/StepPage';
import { Card, Divider, getDecorativeFill, IconTile, Row, spacing } from '@/design-system';
import { stripEmphasis } from '@/domain/emphasis';
import { useLocalization } from '@/hooks/useLocalization';

import { ExampleRow } from './ExampleRow';
import { ItemCard } from './ItemCard';
import type { StepProps } from './stepProps';

/** A column's width follows its longest word, which cannot wrap, and less so its longest cell. */
function getColumnFlex(table: string[][], columnIndex: number): number {
  const cells = table.map((row) => stripEmphasis(row[columnIndex] ?? ''));
  const getMaxLength = (texts: string[]): number => Math.max(...texts.map((text) => text.length));
  return 3 * getMaxLength(cells.flatMap((cell) => cell.split(' '))) + getMaxLength(cells);
}

function FormTable({ table }: { table: string[][] }): ReactNode {
  return (
    <Card role="table" gap="xs" style={{ paddingVertical: spacing.sm }}>
      {table.map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <Divider />}
          <Row accessible role="row" gap="sm">
            {row.map((cell, columnIndex) => (
              <EmphasizedText
                key={columnIndex}
                role="cell"
                variant="bodySmall"
                weight={columnIndex === 0 ? 'regular' : 'semibold'}
                emphasis={{ color: 'brand', weight: 'bold' }}
                style={{ flex: getColumnFlex(table, columnIndex) }}
              >
                {cell}
              </EmphasizedText>
            ))}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

export function GrammarStep({ lesson, payload, controls }: StepProps<GrammarNote>): ReactNode {
  const { localizeText } = useLocalization();
  return (
    <StepPage controls={controls} pose="speaking" title={localizeText(payload.heading)}>
      <EmphasizedText>{localizeText(payload.explanation)}</EmphasizedText>
      {payload.table.length > 0 && <FormTable table={payload.table} />}
      {payload.examples.map((example, index) => (
        <ItemCard key={example.text} index={index}>
          <ExampleRow
            example={example}
            targetLang={lesson.targetLang}
            weight="semibold"
            leading={
              <IconTile
                icon={getPicture(example.picture)}
                fill={getDecorativeFill(index)}
                size={52}
              />
            }
          />
        </ItemCard>
      ))}
    </StepPage>
  );
}
