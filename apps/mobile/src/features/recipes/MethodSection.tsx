import type { RecipeStep } from '@crisper/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { ThemedText } from '../../components/ThemedText';
import { createStylesHook } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';

export function MethodSection({ steps }: { steps: RecipeStep[] }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <SectionTitle title="Steps" count={steps.length} />
      <Card style={styles.card}>
        {steps.map(({ text }, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.number}>
              <ThemedText
                variant="label"
                tone="primary"
                maxFontSizeMultiplier={maxFontScales.fixedFrame}
              >
                {index + 1}
              </ThemedText>
            </View>
            <ThemedText>{text}</ThemedText>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.primary.container,
  },
}));
