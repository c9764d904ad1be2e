import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function HomeScreen(): ReactNode {
  return <Page header={<TitleHeader title="Home" />}>{null}</Page>;
}
