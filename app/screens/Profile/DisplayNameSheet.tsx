import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { Button, Text, TextField } from '@/design-system';
import { updateProfile } from '@/sync/account';

const MAX_DISPLAY_NAME_LENGTH = 40;

interface DisplayNameFormProps {
  displayName: string | null;
  onClose: () => void;
}

function DisplayNameForm({ displayName, onClose }: DisplayNameFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(displayName ?? '');

  function saveName(): void {
    updateProfile({ displayName: text.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null });
    onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('progress.name.label')}
        value={text}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <Text variant="bodySmall" color="secondary">
        {t('progress.name.hint')}
      </Text>
      <Button label={t('progress.name.save')} onPress={saveName} />
    </>
  );
}

export function DisplayNameSheet({
  isOpen,
  ...formProps
}: SheetControlProps & DisplayNameFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('progress.name.edit')}>
      <DisplayNameForm {...formProps} />
    </Sheet>
  );
}
