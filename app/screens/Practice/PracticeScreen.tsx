import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function PracticeScreen(): ReactNode {
  return <Page header={<TitleHeader title="Practice" />}>{null}</Page>;
}
