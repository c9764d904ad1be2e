import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Mascot } from '@/components/Mascot';
import { Column, Halo, spacing, Text } from '@/design-system';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

/** Precedes the first message of a thread. */
export function ThreadIntro(): ReactNode {
  const { t } = useTranslation();
  const diameter = useIsShortWindow() ? 104 : 220;
  return (
    <Column align="center" gap="xxs" style={{ padding: spacing.xs }}>
      <Halo diameter={diameter} style={{ height: diameter }}>
        <Mascot pose="speaking" size={diameter * 0.82} />
      </Halo>
      <Text variant="section" weight="extrabold" align="center">
        {t('tutor.intro.title')}
      </Text>
      <Text variant="bodySmall" color="secondary" align="center">
        {t('tutor.intro.message')}
      </Text>
    </Column>
  );
}
