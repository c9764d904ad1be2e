import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function TutorScreen(): ReactNode {
  return <Page header={<TitleHeader title="Tutor" />}>{null}</Page>;
}
