import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import type { CookingSession } from '../../domain/cooking/session';
import type { CookingTimer } from '../../domain/cooking/timer';
import { findTimedSentence } from '../../domain/cooking/timer-text';
import { useColors, useIsStacked } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { TIMER_STATUS_STYLES } from './timer-styles';
import { useCountdown } from './use-countdown';

interface TimerButtonProps {
  timer: CookingTimer;
  /** Given to a timer that has the whole width. Without it, the button is a narrow tile. */
  stepText?: string;
  onSelectStep(stepIndex: number): void;
}

function TimerButton({ timer, stepText, onSelectStep }: TimerButtonProps): ReactNode {
  const { status, text, description } = useCountdown(timer);
  const { tone, icon: Icon } = TIMER_STATUS_STYLES[status];
  const { container, text: textColor } = useColors().tones[tone];
  const stepName = `Step ${timer.stepIndex + 1}`;
  const textProps = { tone, numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.title };
  return (
    <Touchable
      label={`${stepName} timer, ${status === 'paused' ? 'paused, ' : ''}${description}`}
      accessibilityHint="Opens that step"
      onPress={() => onSelectStep(timer.stepIndex)}
      style={[styles.button, stepText ? styles.wide : styles.tile, { backgroundColor: container }]}
    >
      <View style={styles.name}>
        <Icon
          size={stepText ? sizes.icon : sizes.smallIcon}
          color={textColor}
          style={styles.fixed}
        />
        <ThemedText {...textProps} variant={stepText ? 'secondaryStrong' : 'label'}>
          {stepText ? `${stepName} · ${findTimedSentence(stepText)}` : stepName}
        </ThemedText>
      </View>
      <ThemedText {...textProps} variant="bodyStrong" style={[styles.fixed, styles.digits]}>
        {text}
      </ThemedText>
    </Touchable>
  );
}

interface OtherTimersProps {
  session: CookingSession;
  onSelectStep(stepIndex: number): void;
}

/** The timers of the other steps, on one line that stays in view while the step scrolls. */
export function OtherTimers({ session, onSelectStep }: OtherTimersProps): ReactNode {
  const isStacked = useIsStacked();
  const timers = session.timers.filter((timer) => timer.stepIndex !== session.stepIndex);
  const [firstTimer] = timers;
  if (!firstTimer) return null;
  return (
    <View style={[layoutStyles.column, styles.frame]}>
      {timers.length === 1 && !isStacked ? (
        <TimerButton
          timer={firstTimer}
          stepText={session.steps[firstTimer.stepIndex]?.text}
          onSelectStep={onSelectStep}
        />
      ) : (
        <ScrollView horizontal contentContainerStyle={styles.tiles}>
          {timers.map((timer) => (
            <TimerButton key={timer.stepIndex} timer={timer} onSelectStep={onSelectStep} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.sm },
  tiles: { flexGrow: 1, gap: spacing.sm },
  button: { alignItems: 'center', minHeight: sizes.touchTarget, borderRadius: radius.control },
  wide: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  tile: { flexGrow: 1, padding: spacing.sm },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  fixed: { flexShrink: 0 },
  digits: { fontVariant: ['tabular-nums'] },
});
