import { type ReactNode, useState } from 'react';

import { Column } from './Layout';

interface FlexibleArtworkProps {
  minHeight: number;
  maxHeight: number;
  children: (height: number) => ReactNode;
}

/** Gives a picture the height that its column has to spare, so that text and buttons come first. */
export function FlexibleArtwork({
  minHeight,
  maxHeight,
  children,
}: FlexibleArtworkProps): ReactNode {
  const [height, setHeight] = useState<number>();
  return (
    <Column
      aria-hidden
      align="center"
      style={{ height: minHeight, maxHeight, flexGrow: 1, alignSelf: 'stretch' }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {height !== undefined && children(height)}
    </Column>
  );
}
