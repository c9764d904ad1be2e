import arrowLeftIcon from '@iconify-icons/fluent/arrow-left-24-filled';
import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import gridIcon from '@iconify-icons/fluent/grid-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, IconButton, Page, Row } from '@/design-system';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { AudioBanner } from './AudioBanner';
import { OverviewSheet } from './OverviewSheet';
import type { WrittenPageProps } from './stageProps';
import { PartView } from '../questions/PartView';

interface PartLocation {
  partIndex: number;
  /** The question to scroll to. */
  number?: number;
}

/** Parts under one timer, among which the candidate moves freely. */
export function PartsPage({ header, stage, queue, submission }: WrittenPageProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [location, setLocation] = useState<PartLocation>({ partIndex: 0 });
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const { partIndex } = location;
  const part = stage.parts[partIndex];
  const isLastPart = partIndex === stage.parts.length - 1;
  const openPart = (index: number): void => setLocation({ partIndex: index });
  useHardwareBack(partIndex > 0 && !isOverviewOpen ? () => openPart(partIndex - 1) : undefined);

  const footer = (
    <Row gap="xs">
      {partIndex > 0 && (
        <IconButton
          icon={arrowLeftIcon}
          size={48}
          label={t('common.back')}
          onPress={() => openPart(partIndex - 1)}
        />
      )}
      {!isLastPart && (
        <IconButton
          icon={gridIcon}
          size={48}
          label={t('exams.overview.title')}
          onPress={() => setIsOverviewOpen(true)}
        />
      )}
      <Button
        size="medium"
        label={isLastPart ? t('exams.stage.review') : t('common.next')}
        icon={isLastPart ? gridIcon : undefined}
        trailingIcon={isLastPart ? undefined : arrowRightIcon}
        isLoading={submission.hasStarted}
        onPress={() => (isLastPart ? setIsOverviewOpen(true) : openPart(partIndex + 1))}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <Page isScrollable={false} gap="xs" header={header} footer={!isKeyboardVisible && footer}>
      {stage.parts.some(({ audio }) => audio) && (
        <AudioBanner stage={stage} visiblePartIndex={partIndex} onOpenPart={openPart} />
      )}
      {part && (
        <PartView
          key={partIndex}
          part={part}
          queue={queue}
          scrollTarget={location}
          isKeyboardVisible={isKeyboardVisible}
        />
      )}
      <OverviewSheet
        isOpen={isOverviewOpen}
        parts={stage.parts}
        queue={queue}
        submission={submission}
        onClose={() => setIsOverviewOpen(false)}
        onOpenQuestion={(index, number) => {
          setLocation({ partIndex: index, number });
          setIsOverviewOpen(false);
        }}
      />
    </Page>
  );
}
