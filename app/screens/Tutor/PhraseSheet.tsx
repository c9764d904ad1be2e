import searchIcon from '@iconify-icons/fluent/search-24-filled';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PhraseRead } from '@/api/generated';
import { searchPhrasesMutation } from '@/api/generated/@tanstack/react-query.gen';
import { EmphasizedText } from '@/components/EmphasizedText';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { SpeakButton } from '@/components/speech/SpeakButton';
import {
  AlertText,
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  Text,
  TextField,
} from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { getErrorMessage } from '@/i18n/errorMessages';

const MAX_QUERY_LENGTH = 200;

interface InsertionProps {
  /** Absent while the learner cannot write a message. */
  onInsert?: (text: string) => void;
}

interface PhraseCardProps extends InsertionProps {
  phrase: PhraseRead;
  autoPlay: boolean;
}

function PhraseCard({ phrase, autoPlay, onInsert }: PhraseCardProps): ReactNode {
  const { t } = useTranslation();
  const { text, meaning, example, audioUrl } = phrase;
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column flex={1}>
          <EmphasizedText variant="section">{text}</EmphasizedText>
          <Text variant="bodySmall" color="secondary">
            {meaning}
          </Text>
        </Column>
        <SpeakButton variant="brand" source={{ audioUrl }} autoPlay={autoPlay} />
      </Row>
      <Divider />
      <Column>
        <EmphasizedText emphasis={{ color: 'brand', weight: 'bold' }}>
          {example.text}
        </EmphasizedText>
        {example.translation !== null && (
          <EmphasizedText variant="bodySmall" color="secondary">
            {example.translation}
          </EmphasizedText>
        )}
      </Column>
      {onInsert && (
        <Button
          size="small"
          variant="secondary"
          label={t('tutor.phrases.insert')}
          onPress={() => onInsert(text)}
        />
      )}
    </Card>
  );
}

function PhraseSearch({ onInsert }: InsertionProps): ReactNode {
  const { t } = useTranslation();
  const { targetLang } = useActiveEnrollment();
  const [text, setText] = useState('');
  const { data: result, error, isPending, mutate } = useMutation(searchPhrasesMutation());
  const isEmpty = text.trim() === '';

  function submitSearch(): void {
    if (isEmpty) return;
    Keyboard.dismiss();
    mutate({ body: { text, targetLang } });
  }

  return (
    <>
      <Row gap="xs" align="flex-end">
        <Column flex={1}>
          <TextField
            autoFocus
            label={t('tutor.phrases.label')}
            placeholder={t('tutor.phrases.placeholder')}
            enterKeyHint="search"
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitSearch}
          />
        </Column>
        <IconButton
          variant="brand"
          size={56}
          icon={searchIcon}
          label={t('tutor.phrases.search')}
          disabled={isEmpty}
          isLoading={isPending}
          onPress={submitSearch}
        />
      </Row>
      {error && <AlertText>{getErrorMessage(error)}</AlertText>}
      {result?.isMatch === false && (
        <AlertText variant="body" color="secondary">
          {result.phrases.length > 0 ? t('tutor.phrases.nearest') : t('tutor.phrases.empty')}
        </AlertText>
      )}
      {result?.phrases.map((phrase, index) => (
        <PhraseCard
          key={index}
          phrase={phrase}
          autoPlay={result.isMatch && index === 0}
          onInsert={onInsert}
        />
      ))}
    </>
  );
}

export function PhraseSheet({
  onInsert,
  ...sheetProps
}: InsertionProps & SheetControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tutor.phrases.title')} {...sheetProps}>
      <PhraseSearch onInsert={onInsert} />
    </Sheet>
  );
}
