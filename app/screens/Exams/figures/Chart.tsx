import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Polyline, Rect } from 'react-native-svg';

import type { ExamChart } from '@/api/generated';
import { Row, Text, useTheme } from '@/design-system';

import { getAxisTicks } from './axisTicks';
import { Drawing, DrawingLabel } from './Drawing';

const WIDTH = 300;
const HEIGHT = 220;
const PLOT = { left: 30, top: 16, bottom: 198 };
/** The share of a category's width that its bars take. */
const BAR_GROUP_FRACTION = 0.84;
// Dash patterns distinguish the lines without color.
const SERIES_STYLES = [
  { color: 'progress', dashes: undefined },
  { color: 'danger', dashes: '7 4' },
  { color: 'outline', dashes: '2 3' },
  { color: 'text', dashes: '8 3 2 3' },
] as const;

function getSeriesStyle(index: number): (typeof SERIES_STYLES)[number] {
  return SERIES_STYLES[index] ?? SERIES_STYLES[0];
}

interface Scale {
  categoryWidth: number;
  getX: (categoryIndex: number) => number;
  getY: (value: number) => number;
}

function createScale(categoryCount: number, maxValue: number): Scale {
  const categoryWidth = (WIDTH - PLOT.left) / categoryCount;
  return {
    categoryWidth,
    getX: (categoryIndex) => PLOT.left + categoryWidth * (categoryIndex + 0.5),
    getY: (value) => PLOT.bottom - (value / maxValue) * (PLOT.bottom - PLOT.top),
  };
}

function Bars({ chart, scale }: { chart: ExamChart; scale: Scale }): ReactNode {
  const { colors } = useTheme();
  const groupWidth = scale.categoryWidth * BAR_GROUP_FRACTION;
  const barWidth = groupWidth / chart.series.length;
  return chart.series.flatMap(({ name, values }, seriesIndex) =>
    values.map((value, categoryIndex) => {
      const x = scale.getX(categoryIndex) - groupWidth / 2 + seriesIndex * barWidth;
      const y = scale.getY(value);
      const fill = colors[getSeriesStyle(seriesIndex).color];
      return (
        <G key={`${name}/${categoryIndex}`}>
          <Rect x={x + 1} y={y} width={barWidth - 2} height={PLOT.bottom - y} rx={2} fill={fill} />
          <DrawingLabel x={x + barWidth / 2} y={y - 4} fontSize={11} fill={colors.text}>
            {value}
          </DrawingLabel>
        </G>
      );
    }),
  );
}

function Lines({ chart, scale }: { chart: ExamChart; scale: Scale }): ReactNode {
  const { colors } = useTheme();
  return chart.series.map(({ name, values }, seriesIndex) => {
    const { color, dashes } = getSeriesStyle(seriesIndex);
    const points = values.map((value, index) => [scale.getX(index), scale.getY(value)]);
    return (
      <G key={name}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.5}
          strokeDasharray={dashes}
        />
        {points.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={3.5} fill={colors[color]} />
        ))}
      </G>
    );
  });
}

function Legend({ chart }: { chart: ExamChart }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row wrap gap="sm" justify="center" aria-hidden>
      {chart.series.map(({ name }, index) => {
        const { color, dashes } = getSeriesStyle(index);
        const stroke =
          chart.style === 'bar' ? { strokeWidth: 12 } : { strokeWidth: 3, strokeDasharray: dashes };
        return (
          <Row key={name} gap="xxs">
            <Svg width={20} height={12}>
              <Line x2={20} y1={6} y2={6} stroke={colors[color]} {...stroke} />
            </Svg>
            <Text variant="caption">{name}</Text>
          </Row>
        );
      })}
    </Row>
  );
}

function describeChart({ series, categories }: ExamChart): string {
  return series
    .map(({ name, values }) => {
      const entries = values.map((value, index) => `${categories[index]}: ${value}`);
      return `${name}. ${entries.join(', ')}.`;
    })
    .join(' ');
}

export function Chart({ chart }: { chart: ExamChart }): ReactNode {
  const { colors } = useTheme();
  const ticks = getAxisTicks(Math.max(...chart.series.flatMap(({ values }) => values)));
  const scale = createScale(chart.categories.length, Math.max(...ticks));
  const Series = chart.style === 'bar' ? Bars : Lines;
  return (
    <>
      <Text variant="caption" color="secondary">
        {chart.unit}
      </Text>
      <Drawing label={describeChart(chart)} width={WIDTH} height={HEIGHT}>
        {ticks.map((tick) => {
          const y = scale.getY(tick);
          return (
            <G key={tick}>
              <Line x1={PLOT.left} x2={WIDTH} y1={y} y2={y} stroke={colors.track} />
              <DrawingLabel x={PLOT.left - 6} y={y + 4} fontSize={11} textAnchor="end">
                {String(tick)}
              </DrawingLabel>
            </G>
          );
        })}
        <Series chart={chart} scale={scale} />
        {chart.categories.map((category, index) => (
          <DrawingLabel key={category} x={scale.getX(index)} y={HEIGHT - 4}>
            {category}
          </DrawingLabel>
        ))}
      </Drawing>
      <Legend chart={chart} />
    </>
  );
}
