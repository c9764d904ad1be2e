import type { ReactNode } from 'react';

import { TitleHeader } from '@/components/Headers';
import { Page } from '@/design-system';

export function PaywallScreen(): ReactNode {
  return <Page header={<TitleHeader title="Paywall" />}>{null}</Page>;
}
