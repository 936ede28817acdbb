import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { CardList } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { findStepTimer, type CookingSession } from '../../domain/cooking/session';
import { goToStep, stopCooking } from '../../store/cooking/session';
import { useAction } from '../../store/hooks';
import { createStylesHook, useColors } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { IngredientChips } from './IngredientChips';

interface RecipeSheetProps {
  session: CookingSession;
  onClose(): void;
}

/** Every step and ingredient of the recipe being cooked. */
export function RecipeSheet({ session, onClose }: RecipeSheetProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const showStep = useAction(goToStep);
  const stop = useAction(stopCooking);

  async function openStep(stepIndex: number): Promise<void> {
    if ((await showStep(stepIndex)).ok) onClose();
  }

  return (
    <Sheet
      title="All steps"
      subtitle={session.title}
      onClose={onClose}
      footer={
        <ActionButton label="Stop cooking" variant="destructive" onPress={() => stop(session.id)} />
      }
    >
      <CardList>
        {session.steps.map(({ text }, index) => {
          const isCurrent = index === session.stepIndex;
          return (
            <Touchable
              key={index}
              label={`Step ${index + 1}, ${text}`}
              aria-selected={isCurrent}
              onPress={() => openStep(index)}
              style={[styles.row, isCurrent && styles.currentRow]}
            >
              <View style={[styles.number, isCurrent && styles.currentNumber]}>
                <ThemedText
                  variant="secondaryStrong"
                  maxFontSizeMultiplier={maxFontScales.fixedFrame}
                  style={isCurrent && { color: colors.onPrimary }}
                >
                  {index + 1}
                </ThemedText>
              </View>
              <ThemedText style={styles.text}>{text}</ThemedText>
              {findStepTimer(session, index) && (
                <Timer size={sizes.icon} color={colors.secondaryText} />
              )}
            </Touchable>
          );
        })}
      </CardList>
      <SectionTitle title={`Ingredients for ${session.servings}`} />
      <IngredientChips ingredients={session.ingredients} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  currentRow: { backgroundColor: colors.tones.primary.container },
  number: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.insetSurface,
  },
  currentNumber: { backgroundColor: colors.primary },
  text: { flex: 1 },
}));
