import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function GameLevelsScreen(): ReactNode {
  return <Page header={<TitleHeader title="GameLevels" />}>{null}</Page>;
}
