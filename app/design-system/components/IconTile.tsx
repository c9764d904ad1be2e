import type { ReactNode } from 'react';

import { Icon, type IconData } from './Icon';
import { Column } from './Layout';
import { type Fill, fills } from '../primitives/palette';
import { ThemeProvider, useTheme } from '../semantic/theme';

interface IconTileProps {
  icon: IconData;
  fill?: Fill;
  size?: number;
}

/** An icon or a piece of artwork on a rounded square. */
export function IconTile({ icon, fill, size = 40 }: IconTileProps): ReactNode {
  const { colors, surface } = useTheme();
  const backgroundColor = fill ? fills[fill] : colors.raised;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.32, backgroundColor }}
    >
      <ThemeProvider surface={fill ?? surface}>
        <Icon icon={icon} size={Math.round(size * (size > 40 ? 0.68 : 0.55))} />
      </ThemeProvider>
    </Column>
  );
}
