import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { lightColors, mascotColors } from '../theme/colors';

export type PipExpression = 'happy' | 'concerned' | 'thinking' | 'celebrating';

interface PipProps {
  size: number;
  expression?: PipExpression;
}

const { body, shade, highlight, stem, leaf, face, eyeGlint, cheek } = mascotColors;
const { use_today: red, use_soon: amber, frozen: blue } = lightColors.tones;

function OpenEyes({ offsetX = 0, offsetY = 0 }: { offsetX?: number; offsetY?: number }): ReactNode {
  return [47, 72].map((x) => (
    <G key={x} stroke="none">
      <Ellipse cx={x + offsetX} cy={72 + offsetY} rx={4} ry={5} fill={face} />
      <Circle cx={x + offsetX + 1.4} cy={70.2 + offsetY} r={1.5} fill={eyeGlint} />
    </G>
  ));
}

const FACES: Record<PipExpression, ReactNode> = {
  happy: (
    <>
      <OpenEyes />
      <Path d="M53 81c3 6 10 6 13 0" />
    </>
  ),
  concerned: (
    <>
      <OpenEyes />
      <Path d="M41 63l8-3M78 63l-8-3" strokeWidth={2.5} />
      <Path d="M54 86c3-4 8-4 11 0" />
    </>
  ),
  thinking: (
    <>
      <OpenEyes offsetX={2} offsetY={-2} />
      <Path d="M69 60c3-3 7-3 10-1" strokeWidth={2.5} />
      <Path d="M55 84l10-1" />
      <G stroke="none" fill={shade}>
        <Circle cx={96} cy={48} r={2.5} />
        <Circle cx={104} cy={39} r={3.5} />
        <Circle cx={112} cy={27} r={5} />
      </G>
    </>
  ),
  celebrating: (
    <>
      <Path d="M42 73c2-6 8-6 10 0M67 73c2-6 8-6 10 0" />
      <Path d="M52 80h15c0 12-15 12-15 0z" fill={face} strokeLinejoin="round" />
      <Path d="M14 44l6 5M101 30l4-7" stroke={red.accent} />
      <Path d="M26 22l3 7M103 56l8-3" stroke={amber.accent} />
      <Path d="M6 68l7-1M108 82l6 4" stroke={blue.accent} />
    </>
  ),
};

/** The mascot. It is decorative, so screen readers skip it. */
export function Pip({ size, expression = 'happy' }: PipProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120" fill="none">
        <Ellipse cx={60} cy={113} rx={28} ry={4} fill={face} opacity={0.09} />
        <Path d="M60 24c0-7 1-11 4-15" stroke={stem} strokeWidth={4} strokeLinecap="round" />
        <Path d="M63 17c5-11 17-13 27-9-2 11-15 17-27 9z" fill={leaf} />
        <Path
          d="M60 21c-13 0-19 10-21 22-2 11-17 18-17 37 0 20 16 31 38 31s38-11 38-31c0-19-15-26-17-37-2-12-8-22-21-22z"
          fill={body}
        />
        <Path
          d="M81 43c2 11 17 18 17 37 0 20-16 31-38 31-9 0-17-2-23-5 30 4 52-9 50-31-1-12-6-20-6-32z"
          fill={shade}
        />
        <Path d="M48 40c1-6 4-10 8-11" stroke={highlight} strokeWidth={4} strokeLinecap="round" />
        <Ellipse cx={37} cy={82} rx={6} ry={4} fill={cheek} opacity={0.75} />
        <Ellipse cx={82} cy={82} rx={6} ry={4} fill={cheek} opacity={0.75} />
        <G stroke={face} strokeWidth={3} strokeLinecap="round">
          {FACES[expression]}
        </G>
      </Svg>
    </View>
  );
}
