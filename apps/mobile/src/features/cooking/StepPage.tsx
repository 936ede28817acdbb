import { findDuration } from '@crisper/shared';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../components/announcements';
import { NotificationsOffCallout } from '../../components/NotificationsOffCallout';
import { layoutStyles } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import {
  findStartedTimer,
  findStepTimer,
  formatStepPosition,
  type CookingSession,
} from '../../domain/cooking/session';
import { listStepIngredients } from '../../domain/cooking/step-ingredients';
import { MOTION_DURATION_MS, spacing } from '../../theme/metrics';
import { IngredientChips } from './IngredientChips';
import { NextStepPreview } from './NextStepPreview';
import { TimerCard } from './TimerCard';

const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 60;

// Beyond these, the large timer would not fit under the text without scrolling.
const MIN_TALL_SCREEN_HEIGHT = 760;
const MAX_SHORT_STEP_LENGTH = 100;

function StepText({ text }: { text: string }): ReactNode {
  const duration = findDuration(text);
  if (!duration) return <ThemedText variant="cookingStep">{text}</ThemedText>;
  return (
    <ThemedText variant="cookingStep">
      {text.slice(0, duration.startIndex)}
      <ThemedText variant="cookingStep" tone="primary">
        {/* A no-break space keeps the amount on the line of its unit. */}
        {text.slice(duration.startIndex, duration.endIndex).replace(/ (?=\S+$)/, '\u00a0')}
      </ThemedText>
      {text.slice(duration.endIndex)}
    </ThemedText>
  );
}

interface StepPageProps {
  session: CookingSession;
  onSelectStep(stepIndex: number): void;
}

/** The current step. Give it the step index as its key, so that each step starts at the top. */
export function StepPage({ session, onSelectStep }: StepPageProps): ReactNode {
  const { height } = useWindowDimensions();
  const { stepIndex, steps, ingredients } = session;
  const text = steps[stepIndex]?.text ?? '';
  const timer = findStepTimer(session, stepIndex);

  // A screen reader's focus stays on Next, so it would not read the new step by itself.
  useAnnouncement(`${formatStepPosition(session)}. ${text}`);

  const swipe = Gesture.Pan()
    .withTestId('step-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSelectStep(stepIndex - Math.sign(translationX));
      }
    });

  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <GestureDetector gesture={swipe}>
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[layoutStyles.column, styles.page]}
        >
          <StepText text={text} />
          <IngredientChips ingredients={listStepIngredients(text, ingredients)} />
          {timer ? (
            <>
              <TimerCard
                timer={timer}
                canReset={findStartedTimer(session, stepIndex) !== undefined}
                isCompact={height < MIN_TALL_SCREEN_HEIGHT || text.length > MAX_SHORT_STEP_LENGTH}
              />
              <NotificationsOffCallout message="The timer still counts down, but it can't ring until you turn them on." />
            </>
          ) : (
            <NextStepPreview text={steps[stepIndex + 1]?.text} />
          )}
        </Animated.View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.md, userSelect: 'none' },
});
