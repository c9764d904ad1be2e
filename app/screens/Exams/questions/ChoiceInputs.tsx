import chevronDownIcon from '@iconify-icons/fluent/chevron-down-24-filled';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExamChoiceQuestion, ExamSelectionQuestion } from '@/api/generated';
import { OptionList } from '@/components/questions/OptionList';
import { Sheet } from '@/components/Sheet';
import { Column, Icon, OptionCard, OptionRow, Row, spacing, Text } from '@/design-system';

import type { InputProps } from './inputProps';

const MAX_INLINE_OPTION_COUNT = 5;

type ChoiceProps = InputProps<ExamChoiceQuestion>;

function LetterOptions({ question, values, onChange }: ChoiceProps): ReactNode {
  return (
    <Row wrap role="radiogroup" gap="xs">
      {question.options.map((option) => (
        <OptionCard
          key={option}
          state={values.includes(option) ? 'selected' : 'idle'}
          onPress={() => onChange([option])}
          style={styles.letter}
        >
          <Text weight="bold" align="center">
            {option}
          </Text>
        </OptionCard>
      ))}
    </Row>
  );
}

/** Matching questions share one long list, which would otherwise repeat under each of them. */
function OptionPicker({ question, values: [value], onChange }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: string): void {
    onChange([option]);
    setIsOpen(false);
  }

  return (
    <>
      <OptionRow
        role="button"
        aria-checked={undefined}
        aria-expanded={isOpen}
        label={value ?? t('exams.inputs.choose')}
        state={value ? 'selected' : 'idle'}
        trailing={<Icon icon={chevronDownIcon} size={18} color="secondary" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('exams.stage.question', { number: question.number })}
      >
        <Text weight="medium">{question.prompt}</Text>
        <OptionList options={question.options} value={value ?? null} onChange={selectOption} />
      </Sheet>
    </>
  );
}

export function ChoiceInput(props: ChoiceProps): ReactNode {
  const { question, values, onChange } = props;
  if (question.options.every((option) => option.length === 1)) return <LetterOptions {...props} />;
  if (question.options.length > MAX_INLINE_OPTION_COUNT) return <OptionPicker {...props} />;
  return (
    <OptionList
      options={question.options}
      value={values[0] ?? null}
      onChange={(option) => onChange([option])}
    />
  );
}

/** A choice beyond `selectionCount` replaces the oldest one. */
export function SelectionInput({
  question,
  values,
  onChange,
}: InputProps<ExamSelectionQuestion>): ReactNode {
  return (
    <Column gap="xs">
      {question.options.map((option) => (
        <OptionRow
          key={option}
          role="checkbox"
          label={option}
          state={values.includes(option) ? 'selected' : 'idle'}
          onPress={() => onChange(xor(values, [option]).slice(-question.selectionCount))}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  letter: { minWidth: 56, minHeight: 48, padding: spacing.xs, justifyContent: 'center' },
});
