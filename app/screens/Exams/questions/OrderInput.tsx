import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamOrderQuestion } from '@/api/generated';
import { WordTiles } from '@/components/questions/WordTiles';
import { Text } from '@/design-system';
import { getTileIndexes } from '@/domain/examQuestions';

import type { InputProps } from './inputProps';

export function OrderInput({
  question,
  values,
  onChange,
}: InputProps<ExamOrderQuestion>): ReactNode {
  const { t } = useTranslation();
  const { tiles, slotCount, punctuation } = question;

  function placeTiles(indexes: number[]): void {
    if (indexes.length <= slotCount) onChange(indexes.flatMap((index) => tiles[index] ?? []));
  }

  return (
    <>
      <Text variant="bodySmall" color="secondary">
        {t('exams.inputs.tiles', { placedCount: values.length, slotCount, punctuation })}
      </Text>
      <WordTiles words={tiles} value={getTileIndexes(tiles, values)} onChange={placeTiles} />
    </>
  );
}
