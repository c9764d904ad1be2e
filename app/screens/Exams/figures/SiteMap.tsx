import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { ExamMap, ExamMapArea } from '@/api/generated';
import { fills, INK, Text, useTheme } from '@/design-system';

import { Drawing, DrawingLabel } from './Drawing';

const MAP_SIZE = 100;
const AREA_COLORS: Record<ExamMapArea['kind'], string> = {
  building: fills.violet,
  path: fills.peach,
  water: fills.brand,
  green: fills.mint,
};

function AreaLabel({ area: { label, x, y, width, height } }: { area: ExamMapArea }): ReactNode {
  const fontSize = label?.length === 1 ? 6 : 4.2;
  return (
    label && (
      <DrawingLabel
        x={x + width / 2}
        y={y + height / 2 + fontSize * 0.35}
        fontSize={fontSize}
        fill={INK}
      >
        {label}
      </DrawingLabel>
    )
  );
}

export function SiteMap({ map }: { map: ExamMap }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Text variant="caption" color="secondary" align="right">
        N ↑
      </Text>
      <Drawing label={map.title} width={MAP_SIZE} height={MAP_SIZE}>
        <Rect width={MAP_SIZE} height={MAP_SIZE} rx={4} fill={colors.raised} />
        {map.areas.map(({ kind, x, y, width, height }, index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={kind === 'water' ? 6 : 1.5}
            fill={AREA_COLORS[kind]}
          />
        ))}
        {map.areas.map((area, index) => (
          <AreaLabel key={index} area={area} />
        ))}
      </Drawing>
    </>
  );
}
