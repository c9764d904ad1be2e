import updateIcon from '@iconify-icons/fluent/arrow-sync-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModuleRead } from '@/api/generated';
import { IconTile, ListGroup, ListRow } from '@/design-system';
import { getDownloadStatus } from '@/domain/downloads';
import { useDownloadActions, useDownloads } from '@/hooks/useDownloads';
import { useIsModuleOpen } from '@/hooks/useIsModuleOpen';

export function UpdatePrompt({ modules }: { modules: ModuleRead[] }): ReactNode {
  const { t } = useTranslation();
  const downloads = useDownloads().data ?? [];
  const { startDownload } = useDownloadActions();
  const isModuleOpen = useIsModuleOpen();
  const outdatedModules = modules.filter(
    (module) => isModuleOpen(module) && getDownloadStatus(module, downloads) === 'outdated',
  );
  if (outdatedModules.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={updateIcon} fill="mint" />}
        title={t('courses.updatePrompt.title')}
        subtitle={t('courses.updatePrompt.message', { count: outdatedModules.length })}
        onPress={() => outdatedModules.forEach(startDownload)}
      />
    </ListGroup>
  );
}
