import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function DownloadsScreen(): ReactNode {
  return <Page header={<TitleHeader title="Downloads" />}>{null}</Page>;
}
