import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function QuizScreen(): ReactNode {
  return <Page header={<TitleHeader title="Quiz" />}>{null}</Page>;
}
