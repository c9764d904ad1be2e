import chatIcon from '@iconify-icons/fluent/chat-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TutorUsageRead } from '@/api/generated';
import { MascotAvatar } from '@/components/Mascot';
import { Badge, Column, Row, Text } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

function UsageBadge({ usage }: { usage: TutorUsageRead }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      icon={useIsNarrowWindow() ? undefined : chatIcon}
      tone={usage.remainingCount === 0 ? 'warning' : 'brand'}
      label={t('tutor.remaining', { remaining: usage.remainingCount, limit: usage.dailyLimit })}
      style={{ flexShrink: 1 }}
    />
  );
}

export function TutorHeader({ usage }: { usage: TutorUsageRead | undefined }): ReactNode {
  const { t } = useTranslation();
  const { targetLang, level } = useActiveEnrollment();
  const language = t(`common.languages.${targetLang}`);
  return (
    <Row gap="sm">
      <MascotAvatar size={48} />
      <Column flex={1}>
        <Row gap="xs" justify="space-between">
          <Text role="heading" variant="section" weight="extrabold" style={{ flexShrink: 0 }}>
            Myna
          </Text>
          {usage && <UsageBadge usage={usage} />}
        </Row>
        <Text variant="bodySmall" color="secondary">
          {language} · {level}
        </Text>
      </Column>
    </Row>
  );
}
