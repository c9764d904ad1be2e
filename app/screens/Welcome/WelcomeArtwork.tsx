import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import type { TargetLanguage } from '@/api/generated';
import { Flag } from '@/components/Flag';
import { Mascot } from '@/components/Mascot';
import {
  Card,
  Column,
  Entrance,
  type Fill,
  fills,
  FlexibleArtwork,
  Halo,
  spacing,
  Text,
} from '@/design-system';

const GREETINGS: {
  language: TargetLanguage;
  text: string;
  fill: Fill;
  rotation: string;
  position: ViewStyle;
}[] = [
  {
    language: 'es',
    text: '¡Hola!',
    fill: 'lemon',
    rotation: '-8deg',
    position: { top: '9%', left: spacing.xs },
  },
  {
    language: 'fr',
    text: 'Salut !',
    fill: 'pink',
    rotation: '7deg',
    position: { top: '6%', right: spacing.xs },
  },
  {
    language: 'de',
    text: 'Hallo!',
    fill: 'mint',
    rotation: '6deg',
    position: { bottom: '8%', left: 0 },
  },
  {
    language: 'it',
    text: 'Ciao!',
    fill: 'violet',
    rotation: '-7deg',
    position: { bottom: '11%', right: 0 },
  },
];

function MascotWithGreetings({ diameter }: { diameter: number }): ReactNode {
  const discSize = diameter * 0.68;

  return (
    <Column style={styles.container}>
      <Halo diameter={diameter} style={{ height: diameter }}>
        <Column
          align="center"
          justify="center"
          style={{
            width: discSize,
            height: discSize,
            borderRadius: discSize / 2,
            backgroundColor: fills.brand,
          }}
        >
          <Mascot pose="speaking" size={discSize * 0.92} />
        </Column>
      </Halo>
      {GREETINGS.map(({ language, text, fill, rotation, position }, index) => (
        <Entrance key={language} index={index + 1} style={[styles.greetingPosition, position]}>
          <Card fill={fill} style={[styles.greeting, { transform: [{ rotate: rotation }] }]}>
            <Flag language={language} size={24} />
            <Text weight="bold" allowFontScaling={false}>
              {text}
            </Text>
          </Card>
        </Entrance>
      ))}
    </Column>
  );
}

export function WelcomeArtwork(): ReactNode {
  const maxDiameter = useWindowDimensions().width - 2 * spacing.lg;
  return (
    <FlexibleArtwork minHeight={150} maxHeight={maxDiameter}>
      {(diameter) => <MascotWithGreetings diameter={diameter} />}
    </FlexibleArtwork>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  greetingPosition: { position: 'absolute' },
  greeting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingLeft: 10,
  },
});
