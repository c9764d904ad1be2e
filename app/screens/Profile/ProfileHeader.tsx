import editIcon from '@iconify-icons/fluent/edit-24-filled';
import personIcon from '@iconify-icons/fluent/person-24-filled';
import settingsIcon from '@iconify-icons/fluent/settings-24-filled';
import firePicture from '@iconify-icons/fluent-emoji-flat/fire';
import voltagePicture from '@iconify-icons/fluent-emoji-flat/high-voltage';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AchievementBanner } from '@/components/progress/AchievementBanner';
import {
  Card,
  Column,
  Icon,
  IconButton,
  type IconData,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import type { ActivitySummary } from '@/domain/activities';
import { useUser } from '@/hooks/useAccount';

import { DisplayNameSheet } from './DisplayNameSheet';

const AVATAR_SIZE = 56;

function ProfileStat({ picture, label }: { picture: IconData; label: string }): ReactNode {
  return (
    <Row gap="xxs">
      <Icon icon={picture} size={16} />
      <Text variant="bodySmall" weight="medium" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

export function ProfileHeader({ summary }: { summary: ActivitySummary | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [initial] = displayName ?? '';

  return (
    <>
      <Row gap="sm">
        <Card aria-hidden fill="pink" style={styles.avatar}>
          {initial ? (
            <Text variant="section">{initial.toUpperCase()}</Text>
          ) : (
            <Icon icon={personIcon} size={28} />
          )}
        </Card>
        <Column flex={1}>
          <Touchable
            aria-label={displayName ? `${t('progress.name.edit')}: ${displayName}` : undefined}
            hitSlop={spacing.xs}
            onPress={() => setIsSheetOpen(true)}
            style={styles.name}
          >
            <Text variant="section" weight="extrabold" numberOfLines={1}>
              {displayName ?? t('progress.name.add')}
            </Text>
            <Icon icon={editIcon} size={16} color="secondary" />
          </Touchable>
          {summary && (
            <Row wrap style={styles.stats}>
              <ProfileStat
                picture={firePicture}
                label={t('progress.dayCount', { count: summary.streak.current })}
              />
              <ProfileStat
                picture={voltagePicture}
                label={t('progress.xp', { xp: summary.totalXp })}
              />
            </Row>
          )}
        </Column>
        <IconButton
          icon={settingsIcon}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <AchievementBanner />
      <DisplayNameSheet
        displayName={displayName}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stats: { columnGap: spacing.sm, pointerEvents: 'none' },
});
