import { range } from 'es-toolkit';
import type { ComponentType, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Backdrop } from '@/api/generated';
import { fills, INK, WHITE } from '@/design-system';

// The mascot covers the center, the props the lower corners, and a short window crops below y=90.
export const BACKDROP_WIDTH = 390;
export const BACKDROP_HEIGHT = 160;

const SKY_COLOR = '#C9EDFF';
const STRIPE_WIDTH = 40;

interface ArtworkProps {
  accentColor: string;
}

function Storefront({ accentColor }: ArtworkProps): ReactNode {
  return (
    <>
      <Rect x={28} y={12} width={334} height={148} fill="#FFF3DC" />
      {range(9).map((index) => (
        <Path
          key={index}
          d={`M${24 + index * 38} 0h38L${55 + index * STRIPE_WIDTH} 20a20 15 0 0 1 -${STRIPE_WIDTH} 0z`}
          fill={index % 2 === 0 ? accentColor : WHITE}
        />
      ))}
    </>
  );
}

function Terminal({ accentColor }: ArtworkProps): ReactNode {
  return (
    <>
      <Rect x={16} width={358} height={190} rx={24} fill={WHITE} />
      {[126, 208, 290].map((x) => (
        <Rect key={x} x={x} y={12} width={74} height={124} rx={14} fill={SKY_COLOR} />
      ))}
      <Circle cx={340} cy={34} r={13} fill={fills.lemon} />
      <Path d="M304 52a8 8 0 0 1 2-16a12 12 0 0 1 23-1a8.5 8.5 0 0 1 2 17z" fill={WHITE} />
      <Rect x={28} y={12} width={88} height={52} rx={12} fill={INK} />
      {[22, 35, 48].map((y) => (
        <G key={y}>
          <Rect x={38} y={y} width={14} height={6} rx={3} fill={accentColor} />
          <Rect x={57} y={y} width={36} height={6} rx={3} fill={WHITE} />
          <Circle cx={103} cy={y + 3} r={3} fill={fills.success} />
        </G>
      ))}
    </>
  );
}

function Office({ accentColor }: ArtworkProps): ReactNode {
  return (
    <>
      <Rect x={16} width={358} height={190} rx={24} fill="#E3F8F0" />
      <Rect x={32} y={14} width={104} height={66} rx={10} fill={SKY_COLOR} />
      <Path d="M38 80V50h16V34h18v24h10V26h20v22h12v10h16v22z" fill="#8FBEDC" />
      <Rect
        x={32}
        y={14}
        width={104}
        height={66}
        rx={10}
        fill="none"
        stroke={WHITE}
        strokeWidth={5}
      />
      <Circle cx={322} cy={38} r={21} fill={WHITE} stroke={accentColor} strokeWidth={6} />
      <Path d="M322 26v12l8 6" fill="none" stroke={INK} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

function Room({ accentColor }: ArtworkProps): ReactNode {
  return (
    <>
      <Rect x={16} width={358} height={190} rx={24} fill="#FFEDE3" />
      <Rect x={44} y={16} width={76} height={62} rx={6} fill={SKY_COLOR} />
      <Path d="M82 16v62M44 47h76" stroke={WHITE} strokeWidth={4} />
      <Path d="M36 14h30q0 30-16 42l4 28H36zM128 14H98q0 30 16 42l-4 28h18z" fill={accentColor} />
      <Rect x={31} y={11} width={102} height={5} rx={2.5} fill="#A9744A" />
      <Path d="M316 0v22" stroke={INK} strokeWidth={2} />
      <Circle cx={316} cy={44} r={9} fill={fills.warning} />
      <Path d="M291 44a25 24 0 0 1 50 0z" fill={accentColor} />
    </>
  );
}

export const BACKDROPS: Record<
  Backdrop,
  { Artwork: ComponentType<ArtworkProps>; counterColor: string }
> = {
  storefront: { Artwork: Storefront, counterColor: '#C98B5A' },
  terminal: { Artwork: Terminal, counterColor: '#52708A' },
  office: { Artwork: Office, counterColor: '#8C6244' },
  room: { Artwork: Room, counterColor: '#E0AC78' },
};
