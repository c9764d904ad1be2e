import arrowLeftIcon from '@iconify-icons/fluent/arrow-left-24-filled';
import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, MIN_TOUCH_SIZE, ProgressBar, Row, Text } from '@/design-system';

const EXIT_ICONS = { back: arrowLeftIcon, close: dismissIcon };

type ExitKind = keyof typeof EXIT_ICONS;

/** Leaves the screen. `usePreventRemove` intercepts it, together with Android's back button. */
export function ExitButton({ kind }: { kind: ExitKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={EXIT_ICONS[kind]}
      label={t(`common.${kind}`)}
      onPress={() => navigation.goBack()}
    />
  );
}

interface TitleHeaderProps {
  title: string;
  hasBackButton?: boolean;
  trailing?: ReactNode;
}

/** The large title of a tab or a list. */
export function TitleHeader({ title, hasBackButton, trailing }: TitleHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
      {hasBackButton && <ExitButton kind="back" />}
      <Text role="heading" variant="title" style={{ flex: 1 }}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

interface FlowHeaderProps {
  title: string;
  subtitle?: string;
  exitKind?: ExitKind;
  progress?: { fraction: number; segmentCount?: number };
  trailing?: ReactNode;
}

/** The compact header of an activity, such as a lesson or a drill. */
export function FlowHeader({
  title,
  subtitle,
  exitKind = 'close',
  progress,
  trailing,
}: FlowHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="sm">
        <ExitButton kind={exitKind} />
        <Column flex={1}>
          <Text role="heading" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="bodySmall" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
      {progress && <ProgressBar label={t('common.progress')} {...progress} />}
    </Column>
  );
}
