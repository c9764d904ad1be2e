import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function LessonScreen(): ReactNode {
  return <Page header={<TitleHeader title="Lesson" />}>{null}</Page>;
}
