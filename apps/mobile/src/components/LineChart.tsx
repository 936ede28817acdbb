import { MAX_SCORE } from '@crisper/shared';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import type { ToneName } from '../theme/colors';
import { useColors } from '../theme/hooks';
import { spacing } from '../theme/metrics';
import { typography } from '../theme/typography';

export interface ChartPoint {
  /** From 0 to 100. Null leaves the position empty. */
  score: number | null;
  /** Shown under the chart. */
  axisLabel?: string;
}

interface LineChartProps {
  points: ChartPoint[];
  tone: ToneName;
  /** What a screen reader says in place of the chart. */
  label: string;
  /** `values` prints each score above its point; `grid` draws a scale and marks the last point. */
  variant: 'values' | 'grid';
}

const HEIGHT = 140;
const PLOT_BOTTOM = HEIGHT - spacing.xl;
const GRID_SCORES = [0, MAX_SCORE / 2, MAX_SCORE];
const PLOT_INSETS = {
  values: { top: spacing.xl, left: spacing.xl, right: spacing.xl },
  grid: { top: spacing.sm, left: spacing.xxl, right: spacing.sm },
};

/** A chart of scores at evenly spaced positions. */
export function LineChart({ points, tone, label, variant }: LineChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { accent, container } = colors.tones[tone];
  const { top, left, right } = PLOT_INSETS[variant];
  const lastIndex = points.length - 1;

  const getX = (index: number): number =>
    left + (width - left - right) * (lastIndex === 0 ? 0.5 : index / lastIndex);
  const getY = (score: number): number => PLOT_BOTTOM - ((PLOT_BOTTOM - top) * score) / MAX_SCORE;
  const getAxisLabelAnchor = (index: number): 'start' | 'middle' | 'end' => {
    if (variant === 'grid' && index === 0) return 'start';
    return variant === 'grid' && index === lastIndex ? 'end' : 'middle';
  };

  const vertices = points.flatMap(({ score }, index) =>
    score === null ? [] : { score, x: getX(index), y: getY(score) },
  );
  const linePoints = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
  const baselinePoints = vertices.map(({ x }) => `${x},${PLOT_BOTTOM}`).reverse();
  const markedVertices = variant === 'values' ? vertices : vertices.slice(-1);
  const { fontFamily, fontSize } = typography.caption;
  const axisText = { fontFamily, fontSize, fill: colors.secondaryText };
  const valueText = { fontFamily: typography.label.fontFamily, fontSize, fill: colors.text };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {vertices.length > 1 && (
            <Polygon points={`${linePoints} ${baselinePoints.join(' ')}`} fill={container} />
          )}
          {variant === 'grid' &&
            GRID_SCORES.map((score) => (
              <Fragment key={score}>
                <Line
                  x1={left}
                  x2={width}
                  y1={getY(score)}
                  y2={getY(score)}
                  stroke={colors.cardBorder}
                />
                <Text {...axisText} x={0} y={getY(score) + spacing.xs}>
                  {score}
                </Text>
              </Fragment>
            ))}
          {vertices.length > 1 && (
            <Polyline
              points={linePoints}
              fill="none"
              stroke={accent}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
          {markedVertices.map(({ score, x, y }) => (
            <Fragment key={x}>
              <Circle cx={x} cy={y} r={5} fill={colors.surface} stroke={accent} strokeWidth={3} />
              {variant === 'values' && (
                <Text {...valueText} x={x} y={y - spacing.md} textAnchor="middle">
                  {score}
                </Text>
              )}
            </Fragment>
          ))}
          {points.map(({ axisLabel }, index) => (
            <Text
              key={index}
              {...axisText}
              x={getX(index)}
              y={HEIGHT - spacing.xs}
              textAnchor={getAxisLabelAnchor(index)}
            >
              {axisLabel}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}
