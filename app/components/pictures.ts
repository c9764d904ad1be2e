import speechBalloonPicture from '@iconify-icons/fluent-emoji-flat/speech-balloon';

import { pictureLoaders } from '@/assets/generated/pictures';
import type { IconData } from '@/design-system';

/** Returns the artwork that content names. Content may be newer than the app, or name none. */
export function getPicture(name: string | null): IconData {
  return pictureLoaders[name ?? '']?.() ?? speechBalloonPicture;
}
