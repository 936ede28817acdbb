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

/** Two and a half rows: more timers than that scroll, so that the step stays readable. */
const MAX_HEIGHT = 2.5 * (sizes.touchTarget + spacing.sm);

interface TimerRowProps {
  timer: CookingTimer;
  /** Given when the row has the whole width. */
  stepText: string | undefined;
  onPress(): void;
}

function TimerRow({ timer, stepText, onPress }: TimerRowProps): ReactNode {
  const { status, text, description } = useCountdown(timer);
  const { tone, icon: Icon } = TIMER_STATUS_STYLES[status];
  const { container, text: textColor } = useColors().tones[tone];
  const stepName = `Step ${timer.stepIndex + 1}`;
  const textProps = {
    variant: 'secondaryStrong',
    tone,
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.title,
  } as const;
  return (
    <Touchable
      label={`${stepName} timer, ${status === 'paused' ? 'paused, ' : ''}${description}`}
      accessibilityHint="Opens that step"
      onPress={onPress}
      style={[styles.row, { backgroundColor: container }]}
    >
      <Icon size={sizes.icon} color={textColor} />
      <ThemedText {...textProps} style={styles.stepName}>
        {stepText ? `${stepName} · ${findTimedSentence(stepText)}` : stepName}
      </ThemedText>
      <ThemedText {...textProps} style={styles.digits}>
        {text}
      </ThemedText>
    </Touchable>
  );
}

interface OtherTimersProps {
  session: CookingSession;
  onSelectStep(stepIndex: number): void;
}

/** The timers of the other steps. They stay in view while the step scrolls. */
export function OtherTimers({ session, onSelectStep }: OtherTimersProps): ReactNode {
  const isStacked = useIsStacked();
  const timers = session.timers.filter((timer) => timer.stepIndex !== session.stepIndex);
  if (timers.length === 0) return null;
  const showsStepText = timers.length === 1 && !isStacked;
  return (
    <View style={styles.frame}>
      <ScrollView contentContainerStyle={[layoutStyles.column, styles.rows]}>
        {timers.map((timer) => (
          <TimerRow
            key={timer.stepIndex}
            timer={timer}
            stepText={showsStepText ? session.steps[timer.stepIndex]?.text : undefined}
            onPress={() => onSelectStep(timer.stepIndex)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxHeight: MAX_HEIGHT },
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.sm },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  stepName: { flexGrow: 1 },
  digits: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
