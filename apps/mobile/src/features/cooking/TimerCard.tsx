import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { playLightHaptic } from '../../components/haptics';
import { ProgressRing } from '../../components/ProgressRing';
import { RoundButton } from '../../components/RoundButton';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import type { CookingTimer, TimerCommand } from '../../domain/cooking/timer';
import { controlTimer } from '../../store/cooking/session';
import { useAction, useServices } from '../../store/hooks';
import { usePermission } from '../../store/use-permission';
import { createStylesHook, useColors, useIsStacked } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { maxFontScales, type TextVariant } from '../../theme/typography';
import { useCountdown, type Countdown } from './use-countdown';

interface RingLayout {
  size: number;
  strokeWidth: number;
  minutesVariant: TextVariant;
  hoursVariant: TextVariant;
}

const RING_LAYOUTS: Record<'large' | 'compact', RingLayout> = {
  large: { size: 176, strokeWidth: 10, minutesVariant: 'display', hoursVariant: 'title' },
  compact: { size: 120, strokeWidth: 8, minutesVariant: 'title', hoursVariant: 'heading' },
};

const MAIN_BUTTONS = {
  idle: { label: 'Start', icon: Play, command: 'start', variant: 'primary' },
  running: { label: 'Pause', icon: Pause, command: 'pause', variant: 'tonal' },
  paused: { label: 'Resume', icon: Play, command: 'start', variant: 'primary' },
  finished: { label: 'Dismiss', icon: Check, command: 'reset', variant: 'primary' },
} as const;

type CardStatus = keyof typeof MAIN_BUTTONS;

interface TimerRingProps {
  countdown: Countdown;
  status: CardStatus;
  layout: RingLayout;
}

function TimerRing({ countdown, status, layout }: TimerRingProps): ReactNode {
  const styles = useStyles();
  const { tones } = useColors();
  const { text, fraction, description } = countdown;
  const ring = {
    size: layout.size,
    strokeWidth: layout.strokeWidth,
    label: `Timer, ${description}`,
  };

  if (status === 'finished') {
    return (
      <ProgressRing {...ring} fraction={1} tone="use_today">
        <BellRing size={layout.size / 4} color={tones.use_today.text} />
        <ThemedText
          variant={layout === RING_LAYOUTS.large ? 'heading' : 'secondaryStrong'}
          tone="use_today"
          maxFontSizeMultiplier={maxFontScales.fixedFrame}
        >
          {text}
        </ThemedText>
      </ProgressRing>
    );
  }
  const hasHours = text.split(':').length > 2;
  return (
    <ProgressRing {...ring} fraction={fraction} tone={status === 'paused' ? 'neutral' : 'primary'}>
      <ThemedText
        variant={hasHours ? layout.hoursVariant : layout.minutesVariant}
        maxFontSizeMultiplier={maxFontScales.fixedFrame}
        style={styles.digits}
      >
        {text}
      </ThemedText>
      {status === 'paused' && (
        <ThemedText variant="label" tone="neutral" maxFontSizeMultiplier={maxFontScales.fixedFrame}>
          Paused
        </ThemedText>
      )}
    </ProgressRing>
  );
}

interface TimerCardProps {
  timer: CookingTimer;
  canReset: boolean;
  /** Puts the buttons beside a smaller ring. */
  isCompact: boolean;
}

export function TimerCard({ timer, canReset, isCompact }: TimerCardProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const countdown = useCountdown(timer);
  const control = useAction(controlTimer);
  const permission = usePermission(useServices().notifier);
  const status =
    countdown.status === 'paused' && countdown.fraction === 1 ? 'idle' : countdown.status;
  const { command: mainCommand, label, ...mainButtonProps } = MAIN_BUTTONS[status];
  const isRow = isCompact && !isStacked;

  async function sendCommand(command: TimerCommand): Promise<void> {
    playLightHaptic();
    await control(timer.stepIndex, command);
    if (command === 'start' && permission.status === 'undetermined') {
      await permission.requestPermission();
    }
  }

  const mainButton = (
    <ActionButton
      {...mainButtonProps}
      label={label}
      accessibilityLabel={`${label} timer`}
      onPress={() => sendCommand(mainCommand)}
      style={styles.mainButton}
    />
  );
  const isMainButtonInline = !isCompact && !isStacked;
  return (
    <Card style={[styles.card, isRow && styles.rowCard, status === 'finished' && styles.finished]}>
      <TimerRing
        countdown={countdown}
        status={status}
        layout={RING_LAYOUTS[isRow ? 'compact' : 'large']}
      />
      <View style={[styles.controls, isRow && styles.rowControls]}>
        {!isMainButtonInline && mainButton}
        <View style={styles.buttonRow}>
          <RoundButton
            label="Reset timer"
            icon={RotateCcw}
            isDisabled={!canReset}
            onPress={() => sendCommand('reset')}
          />
          {isMainButtonInline && mainButton}
          <Touchable
            label="Add 1 minute"
            onPress={() => sendCommand('add_minute')}
            style={styles.addButton}
          >
            <ThemedText variant="secondaryStrong" maxFontSizeMultiplier={maxFontScales.fixedFrame}>
              +1 min
            </ThemedText>
          </Touchable>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl - spacing.xs },
  rowCard: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  finished: {
    backgroundColor: colors.tones.use_today.container,
    borderColor: colors.tones.use_today.accent,
  },
  digits: { fontVariant: ['tabular-nums'] },
  controls: { gap: spacing.sm },
  rowControls: { flex: 1 },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { borderRadius: radius.pill, minWidth: 120 },
  addButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
}));
