import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { dequeueNewAchievements } from '@/database/achievements';
import {
  Card,
  Column,
  Entrance,
  IconButton,
  spacing,
  Text,
  Touchable,
  useAnnouncement,
} from '@/design-system';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useServices } from '@/services/context';

import { Mascot } from '../Mascot';

/** Celebrates new achievements when its screen gains focus, which is never during an activity. */
export function AchievementBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { data: achievements = [], mutate, reset } = useLocalMutation(dequeueNewAchievements);
  useFocusEffect(useCallback(() => mutate(), [mutate]));

  const heading = t('progress.achievements.unlocked');
  const titles = achievements
    .map(({ code }) => t(`progress.achievements.titles.${code}`))
    .join(' · ');
  useAnnouncement(titles && `${heading}: ${titles}`);
  useEffect(() => {
    if (titles) haptics.playPattern('success');
  }, [haptics, titles]);

  if (!titles) return null;
  return (
    <Entrance>
      <Card fill="lemon" gap="xs" style={styles.banner}>
        <Touchable onPress={() => navigation.navigate('Achievements')} style={styles.link}>
          <Mascot pose="celebrating" size={64} />
          <Column flex={1} gap="xxs">
            <Text variant="label">{heading}</Text>
            <Text variant="cardTitle" weight="extrabold" numberOfLines={2}>
              {titles}
            </Text>
          </Column>
        </Touchable>
        <IconButton icon={dismissIcon} label={t('progress.achievements.dismiss')} onPress={reset} />
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    padding: spacing.xs,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
