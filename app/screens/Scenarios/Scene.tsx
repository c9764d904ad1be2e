import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ScenarioRead } from '@/api/generated';
import { Mascot, type MascotPose } from '@/components/Mascot';
import { getPicture } from '@/components/pictures';
import { type Fill, fills, getDecorativeFill, Icon, radii, Row, spacing } from '@/design-system';

import { BACKDROP_HEIGHT, BACKDROP_WIDTH, BACKDROPS } from './Backdrops';

const COMPACT_HEIGHT = 84;

/** A scenario has the same color in the list and in its scene. */
export function getScenarioFill({ id }: ScenarioRead): Fill {
  return getDecorativeFill(sumBy([...id], (character) => character.charCodeAt(0)) * id.length);
}

interface SceneProps {
  scenario: ScenarioRead;
  pose: MascotPose;
  isCompact?: boolean;
}

/** The mascot behind a counter, which extends behind the rounded corners of the panel below. */
export function Scene({ scenario, pose, isCompact }: SceneProps): ReactNode {
  const { width } = useWindowDimensions();
  const height = isCompact
    ? COMPACT_HEIGHT
    : Math.floor((width * BACKDROP_HEIGHT) / BACKDROP_WIDTH);
  const { Artwork, counterColor } = BACKDROPS[scenario.backdrop];
  const [leftPicture, rightPicture] = scenario.pictures;
  const pictureSize = isCompact ? 42 : 66;

  return (
    <View aria-hidden>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width={width}
          height={height}
          viewBox={`0 0 ${BACKDROP_WIDTH} ${BACKDROP_HEIGHT}`}
          preserveAspectRatio="xMidYMin slice"
        >
          <Artwork accentColor={fills[getScenarioFill(scenario)]} />
        </Svg>
      </View>
      <Row align="flex-end" justify="center" style={{ height, overflow: 'hidden' }}>
        <View style={styles.picture}>
          <Icon icon={getPicture(leftPicture)} size={pictureSize} />
        </View>
        <Mascot pose={pose} size={height} style={{ marginBottom: -height * 0.18 }} />
        <View style={styles.picture}>
          <Icon icon={getPicture(rightPicture)} size={pictureSize} />
        </View>
      </Row>
      <View style={[styles.counter, { backgroundColor: counterColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { marginBottom: -spacing.xxs },
  counter: { height: radii.panel + spacing.sm, marginBottom: -radii.panel },
});
