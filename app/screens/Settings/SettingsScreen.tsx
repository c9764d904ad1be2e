import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function SettingsScreen(): ReactNode {
  return <Page header={<TitleHeader title="Settings" />}>{null}</Page>;
}
