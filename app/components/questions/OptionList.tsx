import type { ReactNode } from 'react';

import { Column, OptionRow, type OptionState } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';

interface OptionListProps {
  options: string[];
  value: string | null;
  onChange: (option: string) => void;
  /** Reveals the result and disables the list. */
  correctOption?: string;
}

export function OptionList({
  options,
  value,
  onChange,
  correctOption,
}: OptionListProps): ReactNode {
  const isRevealed = correctOption !== undefined;

  function getOptionState(option: string): OptionState {
    if (option === correctOption) return 'correct';
    if (option !== value) return 'idle';
    return isRevealed ? 'incorrect' : 'selected';
  }

  return (
    <Column role="radiogroup" gap="xs">
      {options.map((option) => (
        <OptionRow
          key={option}
          label={bindPunctuation(option)}
          state={getOptionState(option)}
          aria-checked={option === value}
          disabled={isRevealed}
          onPress={() => onChange(option)}
        />
      ))}
    </Column>
  );
}
