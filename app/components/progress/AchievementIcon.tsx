import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import booksPicture from '@iconify-icons/fluent-emoji-flat/books';
import brainPicture from '@iconify-icons/fluent-emoji-flat/brain';
import bullseyePicture from '@iconify-icons/fluent-emoji-flat/bullseye';
import crownPicture from '@iconify-icons/fluent-emoji-flat/crown';
import firePicture from '@iconify-icons/fluent-emoji-flat/fire';
import graduationCapPicture from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import voltagePicture from '@iconify-icons/fluent-emoji-flat/high-voltage';
import lightBulbPicture from '@iconify-icons/fluent-emoji-flat/light-bulb';
import memoPicture from '@iconify-icons/fluent-emoji-flat/memo';
import microphonePicture from '@iconify-icons/fluent-emoji-flat/microphone';
import parrotPicture from '@iconify-icons/fluent-emoji-flat/parrot';
import masksPicture from '@iconify-icons/fluent-emoji-flat/performing-arts';
import rocketPicture from '@iconify-icons/fluent-emoji-flat/rocket';
import shoePicture from '@iconify-icons/fluent-emoji-flat/running-shoe';
import seedlingPicture from '@iconify-icons/fluent-emoji-flat/seedling';
import sparklesPicture from '@iconify-icons/fluent-emoji-flat/sparkles';
import studioMicrophonePicture from '@iconify-icons/fluent-emoji-flat/studio-microphone';
import trophyPicture from '@iconify-icons/fluent-emoji-flat/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, type Fill, Icon, type IconData, IconTile, useTheme } from '@/design-system';
import type { Achievement } from '@/domain/achievements';

const ARTWORK: Record<Achievement['code'], { icon: IconData; fill: Fill }> = {
  firstLesson: { icon: seedlingPicture, fill: 'peach' },
  firstPhrase: { icon: microphonePicture, fill: 'pink' },
  streak3: { icon: sparklesPicture, fill: 'violet' },
  streak7: { icon: firePicture, fill: 'lemon' },
  cards100: { icon: booksPicture, fill: 'mint' },
  goalDays5: { icon: bullseyePicture, fill: 'peach' },
  quizzes10: { icon: lightBulbPicture, fill: 'violet' },
  exchanges50: { icon: parrotPicture, fill: 'pink' },
  xp1000: { icon: voltagePicture, fill: 'mint' },
  firstScenario: { icon: masksPicture, fill: 'pink' },
  firstGameLevel: { icon: shoePicture, fill: 'lemon' },
  mockSections4: { icon: memoPicture, fill: 'peach' },
  firstLevel: { icon: trophyPicture, fill: 'violet' },
  phrases100: { icon: studioMicrophonePicture, fill: 'lemon' },
  lessons25: { icon: graduationCapPicture, fill: 'mint' },
  streak30: { icon: rocketPicture, fill: 'peach' },
  cards1000: { icon: brainPicture, fill: 'lemon' },
  streak100: { icon: crownPicture, fill: 'violet' },
};

export function AchievementIcon({
  achievement,
  size,
}: {
  achievement: Achievement;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const { icon, fill } = ARTWORK[achievement.code];
  if (achievement.isEarned) return <IconTile icon={icon} fill={fill} size={size} />;
  return (
    <View>
      <Card style={[styles.lockedTile, { width: size, height: size, borderRadius: size * 0.32 }]}>
        <View style={styles.lockedPicture}>
          <Icon icon={icon} size={size * 0.6} />
        </View>
      </Card>
      <View style={[styles.lock, { backgroundColor: colors.track }]}>
        <Icon icon={lockIcon} size={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lockedTile: { alignItems: 'center', justifyContent: 'center', padding: 0 },
  lockedPicture: { opacity: 0.35 },
  lock: { position: 'absolute', right: -4, bottom: -4, padding: 6, borderRadius: 12 },
});
