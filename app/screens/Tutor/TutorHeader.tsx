import chatIcon from '@iconify-icons/fluent/chat-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TutorUsageRead } from '@/api/generated';
import { MascotAvatar } from '@/components/Mascot';
import { Badge, Column, Row, Text } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';

export function TutorHeader({ usage }: { usage: TutorUsageRead | undefined }): ReactNode {
  const { t } = useTranslation();
  const { targetLang, level } = useActiveEnrollment();
  const language = t(`common.languages.${targetLang}`);
  return (
    <Row gap="sm">
      <MascotAvatar size={48} />
      <Column style={{ flexGrow: 1 }}>
        <Text role="heading" variant="section" weight="extrabold">
          Myna
        </Text>
        <Text variant="bodySmall" color="secondary">
          {language} · {level}
        </Text>
      </Column>
      {usage && (
        <Badge
          icon={chatIcon}
          tone={usage.remainingCount === 0 ? 'warning' : 'brand'}
          label={t('tutor.remaining', { remaining: usage.remainingCount, limit: usage.dailyLimit })}
          style={{ flexShrink: 1 }}
        />
      )}
    </Row>
  );
}
