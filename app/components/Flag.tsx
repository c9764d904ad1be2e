import brazilFlag from '@iconify-icons/circle-flags/br';
import germanyFlag from '@iconify-icons/circle-flags/de';
import spainFlag from '@iconify-icons/circle-flags/es';
import franceFlag from '@iconify-icons/circle-flags/fr';
import italyFlag from '@iconify-icons/circle-flags/it';
import russiaFlag from '@iconify-icons/circle-flags/ru';
import unitedStatesFlag from '@iconify-icons/circle-flags/us';
import type { ReactNode } from 'react';

import type { InterfaceLanguage } from '@/api/generated';
import { Icon, type IconData } from '@/design-system';

// Each flag is that of the variety that the course teaches.
const FLAGS: Record<InterfaceLanguage, IconData> = {
  en: unitedStatesFlag,
  de: germanyFlag,
  es: spainFlag,
  fr: franceFlag,
  it: italyFlag,
  pt: brazilFlag,
  ru: russiaFlag,
};

export function Flag({
  language,
  size = 28,
}: {
  language: InterfaceLanguage;
  size?: number;
}): ReactNode {
  return <Icon icon={FLAGS[language]} size={size} />;
}
