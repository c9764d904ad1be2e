import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function LearnScreen(): ReactNode {
  return <Page header={<TitleHeader title="Learn" />}>{null}</Page>;
}
