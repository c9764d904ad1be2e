import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function ProfileScreen(): ReactNode {
  return <Page header={<TitleHeader title="Profile" />}>{null}</Page>;
}
