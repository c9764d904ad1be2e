import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function FlashcardsScreen(): ReactNode {
  return <Page header={<TitleHeader title="Flashcards" />}>{null}</Page>;
}
