import { type Fill, fills, getTint } from '../primitives/palette';
import { resolveColors, type Surface } from '../semantic/colors';

const NEUTRAL_SURFACES: Surface[] = ['canvas', 'card', 'sheet', 'control'];
const TONES = ['brand', 'success', 'warning', 'danger'] as const;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getChannel(color: string, index: number) {
  return parseInt(color.slice(1 + 2 * index, 3 + 2 * index) || 'FF', 16) / 255;
}

/** WCAG relative luminance of `color`, which may be translucent, over `baseColor`. */
function getLuminance(color: string, baseColor = color) {
  const alpha = getChannel(color, 3);
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const value = alpha * getChannel(color, index) + (1 - alpha) * getChannel(baseColor, index);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(foreground: string, background: string, baseColor?: string) {
  const luminances = [getLuminance(foreground), getLuminance(background, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  it.each([...NEUTRAL_SURFACES, ...(Object.keys(fills) as Fill[])])(
    'has text contrast 4.5 on %s',
    (surface) => {
      const colors = resolveColors(scheme, surface);

      for (const role of ['text', 'secondary', ...TONES] as const) {
        expect(getContrast(colors[role], colors.background)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  it.each(['canvas', 'card', 'sheet'] as const)(
    'has text contrast 4.5 on tints over %s',
    (surface) => {
      const colors = resolveColors(scheme, surface);

      for (const tone of TONES) {
        expect(getContrast(colors[tone], getTint(tone), colors.background)).toBeGreaterThanOrEqual(
          4.5,
        );
      }
    },
  );

  it.each(NEUTRAL_SURFACES)('has outline and progress contrast 3 on %s', (surface) => {
    const colors = resolveColors(scheme, surface);

    for (const role of ['outline', 'progress'] as const) {
      expect(getContrast(colors[role], colors.background)).toBeGreaterThanOrEqual(3);
    }
  });
});
