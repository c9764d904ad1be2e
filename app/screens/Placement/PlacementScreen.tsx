import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function PlacementScreen(): ReactNode {
  return <Page header={<TitleHeader title="Placement" />}>{null}</Page>;
}
