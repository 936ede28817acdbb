import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { createStylesHook } from '../theme/hooks';
import { radius, spacing } from '../theme/metrics';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustration-files';
import { Pip, type PipExpression } from './Pip';
import { ThemedText } from './ThemedText';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  expression?: PipExpression;
  /** Up to four, which float around a larger Pip. */
  illustrations?: IllustrationName[];
}

const PLAIN_DIAMETER = 160;
const DECORATED_DIAMETER = 264;
const MAX_SHARE_OF_SCREEN_HEIGHT = 0.31;
const MAX_TEXT_WIDTH = 320;

const TILE_POSITIONS: ViewStyle[] = [
  { left: '0%', top: '12%', transform: [{ rotate: '-12deg' }] },
  { right: '0%', top: '7%', transform: [{ rotate: '10deg' }] },
  { left: '-3%', bottom: '13%', transform: [{ rotate: '-6deg' }] },
  { right: '-4%', bottom: '17%', transform: [{ rotate: '8deg' }] },
];

/** Pip with a message, for an empty or failed screen. `children` are the buttons. */
export function EmptyState({
  title,
  message,
  expression,
  illustrations = [],
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const diameter = Math.min(
    illustrations.length > 0 ? DECORATED_DIAMETER : PLAIN_DIAMETER,
    useWindowDimensions().height * MAX_SHARE_OF_SCREEN_HEIGHT,
  );
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { width: diameter, height: diameter }]}>
        <Pip size={diameter * 0.66} expression={expression} />
        {illustrations.map((name, index) => (
          <View key={name} style={[styles.tile, TILE_POSITIONS[index]]}>
            <Illustration name={name} size={diameter * 0.14} />
          </View>
        ))}
      </View>
      <View style={styles.block}>
        <ThemedText role="heading" variant="heading" isCentred>
          {title}
        </ThemedText>
        <ThemedText tone="neutral" isCentred>
          {message}
        </ThemedText>
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.primary.container,
  },
  tile: {
    position: 'absolute',
    padding: spacing.sm + 2,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  block: { width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: spacing.sm },
}));
