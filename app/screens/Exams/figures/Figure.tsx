import type { ReactNode } from 'react';

import type { ExamQuestionGroup } from '@/api/generated';
import { Card, Text } from '@/design-system';

import { Chart } from './Chart';
import { SiteMap } from './SiteMap';
import { Table } from './Table';

export function Figure({ figure }: Pick<ExamQuestionGroup, 'figure'>): ReactNode {
  return (
    figure && (
      <Card gap="xs">
        <Text weight="bold">{figure.title}</Text>
        {figure.type === 'chart' && <Chart chart={figure} />}
        {figure.type === 'table' && <Table table={figure} />}
        {figure.type === 'map' && <SiteMap map={figure} />}
      </Card>
    )
  );
}
