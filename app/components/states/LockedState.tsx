import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';

import { StateView } from './StateView';

interface LockedStateProps extends Pick<
  ComponentProps<typeof StateView>,
  'pose' | 'title' | 'message'
> {
  onUnlock: () => void;
}

/** Fills the Page of a feature that needs premium access. */
export function LockedState({ onUnlock, ...props }: LockedStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      badge={{ icon: lockIcon, fill: 'lemon' }}
      actions={<Button label={t('common.seePremium')} onPress={onUnlock} />}
      {...props}
    />
  );
}
