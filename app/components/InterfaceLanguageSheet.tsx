import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, OptionRow } from '@/design-system';
import { INTERFACE_LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@/domain/languages';
import { useLocalization } from '@/hooks/useLocalization';
import { updateProfile } from '@/sync/account';

import { Flag } from './Flag';
import { Sheet, type SheetControlProps } from './Sheet';

export function InterfaceLanguageSheet({ isOpen, onClose }: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('common.interfaceLanguage')}>
      <Column role="radiogroup" gap="xs">
        {INTERFACE_LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            label={NATIVE_LANGUAGE_NAMES[language]}
            state={language === uiLanguage ? 'selected' : 'idle'}
            trailing={<Flag language={language} />}
            onPress={() => {
              updateProfile({ uiLanguage: language });
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
