import { applyOpacity, type Fill, fills, INK, SECONDARY_INK, WHITE } from '../primitives/palette';

export type ColorScheme = 'light' | 'dark';

const dark = {
  canvas: '#151312',
  card: '#25211E',
  sheet: '#2F2A26',
  control: '#3A3531',
  track: '#47413C',
  hairline: '#FFFFFF14',
  tabBar: '#332E2A',
  inactiveTab: '#B8B1A9',
  backdrop: '#00000099',
  text: '#FFFFFF',
  inverseText: '#151312',
  secondary: '#B8B1A9',
  brand: '#7AD4FF',
  success: '#7BE6A4',
  warning: '#FFD468',
  danger: '#FF9C97',
  outline: '#8C847B',
  progress: '#5CCBFF',
};

const light: typeof dark = {
  canvas: '#FFFFFF',
  card: '#F5F2EE',
  sheet: '#FFFFFF',
  control: '#FFFFFF',
  track: '#E2DDD6',
  hairline: '#2A201814',
  tabBar: '#1D1A18',
  inactiveTab: '#B8B1A9',
  backdrop: '#15131266',
  text: '#151312',
  inverseText: '#FFFFFF',
  secondary: '#5E5851',
  brand: '#00669E',
  success: '#14703A',
  warning: '#8A5A00',
  danger: '#B82A2E',
  outline: '#8A837A',
  progress: '#0784C9',
};

const rolesOnFill = {
  text: INK,
  inverseText: WHITE,
  secondary: SECONDARY_INK,
  brand: INK,
  success: INK,
  warning: INK,
  danger: INK,
  outline: SECONDARY_INK,
  progress: INK,
  track: applyOpacity(INK, 0.14),
  hairline: applyOpacity(INK, 0.1),
  raised: applyOpacity(INK, 0.1),
};

export type Surface = 'canvas' | 'card' | 'sheet' | 'control' | Fill;
export type Tone = 'brand' | 'success' | 'warning' | 'danger';
export type TextColor = 'text' | 'inverseText' | 'secondary' | Tone;

export type Colors = typeof dark & {
  /** The color of the current surface. */
  background: string;
  /** The color of a card or control that lies on the current surface. */
  raised: string;
};

function isFill(surface: Surface): surface is Fill {
  return surface in fills;
}

/** Returns the surface that stands out on `surface`. A light sheet is as white as the canvas. */
export function getRaisedSurface(scheme: ColorScheme, surface: Surface): 'card' | 'control' {
  return surface === 'card' || (surface === 'sheet' && scheme === 'dark') ? 'control' : 'card';
}

export function resolveColors(scheme: ColorScheme, surface: Surface): Colors {
  const roles = scheme === 'dark' ? dark : light;
  if (isFill(surface)) return { ...roles, ...rolesOnFill, background: fills[surface] };
  return { ...roles, background: roles[surface], raised: roles[getRaisedSurface(scheme, surface)] };
}
