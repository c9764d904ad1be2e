import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import Portrait from '@/assets/mascot/app-icon.svg';
import celebrating from '@/assets/mascot/mascot-celebrating.svg';
import concerned from '@/assets/mascot/mascot-concerned.svg';
import listening from '@/assets/mascot/mascot-listening.svg';
import neutral from '@/assets/mascot/mascot-neutral.svg';
import running from '@/assets/mascot/mascot-running.svg';
import sleeping from '@/assets/mascot/mascot-sleeping.svg';
import speaking from '@/assets/mascot/mascot-speaking.svg';
import thinking from '@/assets/mascot/mascot-thinking.svg';

const POSES = { celebrating, concerned, listening, neutral, running, sleeping, speaking, thinking };

export type MascotPose = keyof typeof POSES;

interface MascotProps {
  pose: MascotPose;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function Mascot({ pose, size, style }: MascotProps): ReactNode {
  const Artwork = POSES[pose];
  return (
    <View aria-hidden style={[{ pointerEvents: 'none' }, style]}>
      <Artwork width={size} height={size} />
    </View>
  );
}

export function MascotAvatar({ size }: { size: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}
    >
      <Portrait width={size} height={size} />
    </View>
  );
}
