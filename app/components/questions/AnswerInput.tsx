import { shuffle } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import type { ChoiceQuestion, MatchQuestion, OrderQuestion } from '@/api/generated';
import {
  type Answer,
  type Pair,
  type Question,
  scrambleItems,
  listWordTiles,
} from '@/domain/questions';

import { OptionList } from './OptionList';
import { PairMatcher } from './PairMatcher';
import { TypedAnswerField } from './TypedAnswerField';
import { WordTiles } from './WordTiles';

const SENTENCE_FIELD_HEIGHT = 72;

interface InputProps<QuestionType> {
  question: QuestionType;
  isChecked: boolean;
  /** Receives null while the answer is incomplete. */
  onChange: (answer: Answer | null) => void;
  onSubmit: () => void;
}

function OptionInput({
  question,
  isChecked,
  onChange,
}: InputProps<Pick<ChoiceQuestion, 'answer' | 'distractors'>>): ReactNode {
  const [options] = useState(() => shuffle([question.answer, ...question.distractors]));
  const [value, setValue] = useState<string | null>(null);
  return (
    <OptionList
      options={options}
      value={value}
      correctOption={isChecked ? question.answer : undefined}
      onChange={(option) => {
        setValue(option);
        onChange({ kind: 'option', option });
      }}
    />
  );
}

function TypedInput({ question, isChecked, onChange, onSubmit }: InputProps<Question>): ReactNode {
  const [value, setValue] = useState('');
  const isSentence = question.type === 'dictation';
  return (
    <TypedAnswerField
      value={value}
      readOnly={isChecked}
      multiline={isSentence}
      style={isSentence && { minHeight: SENTENCE_FIELD_HEIGHT }}
      onSubmit={onSubmit}
      onChangeText={(text) => {
        setValue(text);
        onChange(text.trim() ? { kind: 'text', text } : null);
      }}
    />
  );
}

function OrderInput({ question, isChecked, onChange }: InputProps<OrderQuestion>): ReactNode {
  const [words] = useState(() => scrambleItems(listWordTiles(question.answer)));
  const [value, setValue] = useState<number[]>([]);
  return (
    <WordTiles
      words={words}
      value={value}
      disabled={isChecked}
      onChange={(indexes) => {
        setValue(indexes);
        const orderedWords = indexes.flatMap((index) => words[index] ?? []);
        onChange(indexes.length === words.length ? { kind: 'words', words: orderedWords } : null);
      }}
    />
  );
}

function MatchInput({ question, isChecked, onChange }: InputProps<MatchQuestion>): ReactNode {
  const [rightOptions] = useState(() => scrambleItems(question.pairs.map(([, right]) => right)));
  const [value, setValue] = useState<Pair[]>([]);
  return (
    <PairMatcher
      leftOptions={question.pairs.map(([left]) => left)}
      rightOptions={rightOptions}
      value={value}
      correctPairs={isChecked ? question.pairs : undefined}
      onChange={(pairs) => {
        setValue(pairs);
        onChange(pairs.length === question.pairs.length ? { kind: 'pairs', pairs } : null);
      }}
    />
  );
}

/** The tapped or typed input of a question, shuffled once when it mounts. */
export function AnswerInput({ question, ...props }: InputProps<Question>): ReactNode {
  if (question.type === 'order') return <OrderInput question={question} {...props} />;
  if (question.type === 'match') return <MatchInput question={question} {...props} />;
  if (question.type === 'dictation' || question.distractors.length === 0)
    return <TypedInput question={question} {...props} />;
  return <OptionInput question={question} {...props} />;
}
