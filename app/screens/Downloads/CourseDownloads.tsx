import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import { compact, sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModuleRead, TargetLanguage } from '@/api/generated';
import { DownloadIconButton } from '@/components/courses/DownloadControls';
import { ModuleTile } from '@/components/courses/ModuleTile';
import { ConfirmSheet } from '@/components/Sheet';
import { IconButton, ListGroup, ListRow, Row } from '@/design-system';
import { type Download, getDownloadStatus } from '@/domain/downloads';
import { useDownloadActions, useFormatSize } from '@/hooks/useDownloads';
import { useLocalization } from '@/hooks/useLocalization';
import { useModules } from '@/hooks/useModules';

function DownloadRow({ download, module }: { download: Download; module: ModuleRead }): ReactNode {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  const { removeDownload } = useDownloadActions();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const title = useLocalization().localizeText(module.title);
  const status = getDownloadStatus(module, [download]);
  const details = compact([
    module.level,
    download.version !== null && formatSize(download.sizeBytes),
    status !== 'ready' && status !== 'absent' && t(`courses.downloads.statuses.${status}`),
  ]);

  return (
    <>
      <ListRow
        leading={<ModuleTile module={module} size={44} />}
        title={title}
        subtitle={details.join(' · ')}
        trailing={
          <Row>
            {status !== 'ready' && <DownloadIconButton module={module} status={status} />}
            <IconButton
              icon={deleteIcon}
              label={t('courses.downloads.delete.label', { title })}
              onPress={() => setIsConfirmationOpen(true)}
            />
          </Row>
        }
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmationOpen}
        title={t('courses.downloads.delete.title')}
        message={t('courses.downloads.delete.message', { title })}
        confirmLabel={t('courses.downloads.delete.confirm')}
        onClose={() => setIsConfirmationOpen(false)}
        onConfirm={() => {
          setIsConfirmationOpen(false);
          removeDownload(module);
        }}
      />
    </>
  );
}

interface CourseDownloadsProps {
  targetLang: TargetLanguage;
  downloads: Download[];
}

export function CourseDownloads({ targetLang, downloads }: CourseDownloadsProps): ReactNode {
  const { t } = useTranslation();
  const latestModules = useModules(targetLang).data;
  const sortedDownloads = sortBy(downloads, [
    ({ module }) => module.level,
    ({ module }) => module.order,
  ]);
  return (
    <ListGroup title={t(`common.languages.${targetLang}`)}>
      {sortedDownloads.map((download) => (
        <DownloadRow
          key={download.module.id}
          download={download}
          module={latestModules?.find(({ id }) => id === download.module.id) ?? download.module}
        />
      ))}
    </ListGroup>
  );
}
