import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from './Sheet';

interface ExitConfirmationProps {
  isEnabled: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks before the close button, Android's back button or a swipe discards unfinished work. */
export function ExitConfirmation({ isEnabled, ...sheetProps }: ExitConfirmationProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      {...sheetProps}
    />
  );
}
