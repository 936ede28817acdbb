import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pip } from '../../components/Pip';
import { ThemedText } from '../../components/ThemedText';
import { createStylesHook, useIsStacked } from '../../theme/hooks';
import { radius, spacing } from '../../theme/metrics';

const PIP_SIZE = 64;

/** Shown on a step without a timer. `text` is undefined on the last step. */
export function NextStepPreview({ text }: { text: string | undefined }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View accessible style={styles.card}>
      {!isStacked && <Pip size={PIP_SIZE} expression={text ? 'happy' : 'celebrating'} />}
      <View style={styles.texts}>
        <ThemedText variant="secondaryStrong" tone="primary">
          {text ? 'Up next' : 'Nearly there'}
        </ThemedText>
        <ThemedText variant="secondary" numberOfLines={text ? 3 : undefined}>
          {text ?? 'When it is ready, tap Finish to tick off what you used.'}
        </ThemedText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: 'auto',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tones.primary.container,
  },
  texts: { flex: 1 },
}));
