import chatIcon from '@iconify-icons/fluent/chat-24-filled';
import graduationIcon from '@iconify-icons/fluent/hat-graduation-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import trophyIcon from '@iconify-icons/fluent/trophy-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Text } from '@/design-system';

const BENEFITS = [
  { name: 'lessons', icon: graduationIcon, fill: 'lemon' },
  { name: 'tutor', icon: chatIcon, fill: 'pink' },
  { name: 'speaking', icon: microphoneIcon, fill: 'mint' },
  { name: 'exams', icon: trophyIcon, fill: 'violet' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {BENEFITS.map(({ name, icon, fill }) => (
        <Row key={name} gap="sm">
          <IconTile icon={icon} fill={fill} size={36} />
          <Text weight="semibold">{t(`paywall.benefits.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}
