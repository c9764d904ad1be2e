export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { option: 16, card: 24, panel: 36 } as const;

export const MIN_TOUCH_SIZE = 44;

export const FLOATING_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.18)';
