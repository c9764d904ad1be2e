import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function ScenariosScreen(): ReactNode {
  return <Page header={<TitleHeader title="Scenarios" />}>{null}</Page>;
}
