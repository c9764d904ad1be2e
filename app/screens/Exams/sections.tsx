import booksPicture from '@iconify-icons/fluent-emoji-flat/books';
import microphonePicture from '@iconify-icons/fluent-emoji-flat/microphone';
import pencilPicture from '@iconify-icons/fluent-emoji-flat/pencil';
import radioPicture from '@iconify-icons/fluent-emoji-flat/radio';
import type { ReactNode } from 'react';

import type { ExamSection } from '@/api/generated';
import { type Fill, type IconData, IconTile } from '@/design-system';

export const SECTION_ARTWORK: Record<ExamSection, { icon: IconData; fill: Fill }> = {
  listening: { icon: radioPicture, fill: 'pink' },
  reading: { icon: booksPicture, fill: 'lemon' },
  writing: { icon: pencilPicture, fill: 'violet' },
  speaking: { icon: microphonePicture, fill: 'mint' },
};

export function SectionTile({ section }: { section: ExamSection }): ReactNode {
  return <IconTile {...SECTION_ARTWORK[section]} size={48} />;
}
