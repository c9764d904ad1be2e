import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function SpeakingDrillScreen(): ReactNode {
  return <Page header={<TitleHeader title="SpeakingDrill" />}>{null}</Page>;
}
