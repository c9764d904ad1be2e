import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function ExamPrepScreen(): ReactNode {
  return <Page header={<TitleHeader title="ExamPrep" />}>{null}</Page>;
}
