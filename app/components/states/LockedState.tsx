import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/design-system';

import { StateView } from './StateView';

interface LockedStateProps extends Pick<
  ComponentProps<typeof StateView>,
  'pose' | 'title' | 'message'
> {
  actionLabel: string;
  onUnlock: () => void;
}

/** Fills the Page of a feature that needs premium access. */
export function LockedState({ actionLabel, onUnlock, ...props }: LockedStateProps): ReactNode {
  return (
    <StateView
      badge={{ icon: lockIcon, fill: 'lemon' }}
      actions={<Button label={actionLabel} onPress={onUnlock} />}
      {...props}
    />
  );
}
