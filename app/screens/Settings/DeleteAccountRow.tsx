import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteUserMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ConfirmSheet } from '@/components/Sheet';
import { IconTile, ListRow } from '@/design-system';
import { useDatabase } from '@/hooks/useDatabase';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';
import { eraseAccount } from '@/sync/session';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const database = useDatabase();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteAccount = useMutation({
    ...deleteUserMutation(),
    onSuccess: () => eraseAccount(services, database),
    onError: showErrorToast,
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon={deleteIcon} fill="danger" />}
        title={t('settings.deleteAccount.title')}
        titleColor="danger"
        subtitle={t('settings.deleteAccount.subtitle')}
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        isLoading={deleteAccount.isPending}
        title={t('settings.deleteAccount.question')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        onConfirm={() => deleteAccount.mutate({})}
      />
    </>
  );
}
