import signOutIcon from '@iconify-icons/fluent/sign-out-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/Sheet';
import { hasPendingRecords } from '@/database/records';
import { IconTile, ListRow } from '@/design-system';
import { useUser } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useDatabase';
import { hasPendingAccountChanges, useAccountStore } from '@/stores/account';
import { endSession } from '@/sync/session';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingRecordsQuery = useLocalQuery(['hasPendingRecords'], hasPendingRecords);
  const hasUnsyncedWork =
    useAccountStore(hasPendingAccountChanges) || pendingRecordsQuery.data !== false;

  return (
    <>
      <ListRow
        leading={<IconTile icon={signOutIcon} />}
        title={t('settings.signOut.title')}
        subtitle={email}
        maxSubtitleLineCount={1}
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        isDestructive={hasUnsyncedWork}
        title={t('settings.signOut.question')}
        message={
          hasUnsyncedWork
            ? t('settings.signOut.unsyncedMessage')
            : t('settings.signOut.syncedMessage')
        }
        confirmLabel={t('settings.signOut.title')}
        onConfirm={endSession}
      />
    </>
  );
}
