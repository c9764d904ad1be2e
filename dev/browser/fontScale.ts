import { Dimensions } from 'react-native';

/**
 * Imitates a phone's text size setting. Chromium enlarges text only in mobile emulation, and it
 * ignores `maxFontSizeMultiplier`, so some text becomes larger than on a phone.
 */
export function applyFontScale(fontScale: number): void {
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}
