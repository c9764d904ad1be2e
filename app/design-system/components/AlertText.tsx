import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A message, by default an error, that a screen reader speaks when it appears. */
export function AlertText(props: TextProps & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text role="alert" variant="bodySmall" color="danger" {...props} />;
}
