/** Bright backgrounds, equal in both color schemes. Text on them is always `INK`. */
export const fills = {
  brand: '#5CCBFF',
  success: '#5FDB8F',
  warning: '#FFC845',
  danger: '#FF7570',
  violet: '#B9AFFF',
  pink: '#FFA3CB',
  lemon: '#FFE066',
  mint: '#86E6CD',
  peach: '#FFBC9A',
} as const;

export type Fill = keyof typeof fills;

export const INK = '#0B1F2E';
export const SECONDARY_INK = '#1F3A4D';
export const WHITE = '#FFFFFF';

const DECORATIVE_FILLS = ['violet', 'pink', 'peach', 'lemon', 'mint'] as const;

/** Cycles through the decorative fills, so that neighbors in a list differ. */
export function getDecorativeFill(index: number): Fill {
  return DECORATIVE_FILLS[index % DECORATIVE_FILLS.length] ?? 'violet';
}

/** Appends an alpha channel to a #RRGGBB `color`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The translucent background behind text of the same role. */
export function getTint(fill: Fill): string {
  return applyOpacity(fills[fill], 0.16);
}
