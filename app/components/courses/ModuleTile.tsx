import type { ReactNode } from 'react';

import type { ModuleRead } from '@/api/generated';
import { type Fill, getDecorativeFill, IconTile } from '@/design-system';

import { getPicture } from '../pictures';

export function getModuleFill(module: ModuleRead): Fill {
  return getDecorativeFill(module.order - 1);
}

export function ModuleTile({
  module,
  size = 52,
}: {
  module: ModuleRead;
  size?: number;
}): ReactNode {
  return <IconTile icon={getPicture(module.picture)} fill={getModuleFill(module)} size={size} />;
}
