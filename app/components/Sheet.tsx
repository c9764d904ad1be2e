import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomPanel, Button, IconButton, Overlay, Row, Text } from '@/design-system';

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It renders above the navigator, outside the contexts of its screen. */
export function Sheet({ isOpen, onClose, title, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <Row gap="sm">
      <Text role="heading" variant="section" style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton icon={dismissIcon} label={t('common.close')} onPress={onClose} />
    </Row>
  );
  return (
    <Overlay isOpen={isOpen} label={title} onClose={onClose}>
      <BottomPanel maxHeightFraction={0.9} header={header} footer={footer}>
        {children}
      </BottomPanel>
    </Overlay>
  );
}

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'brand'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
