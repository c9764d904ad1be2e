import type { ReactNode } from 'react';

import { Span } from '@/design-system';

/** A part of a `Text`: the struck-out mistake, followed by its replacement. */
export function Correction({
  original,
  replacement,
}: {
  original: string;
  replacement: string;
}): ReactNode {
  return (
    <>
      <Span color="danger" style={{ textDecorationLine: 'line-through' }}>
        {original}
      </Span>{' '}
      <Span color="success" weight="semibold">
        {replacement}
      </Span>
    </>
  );
}
