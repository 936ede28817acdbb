import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { useIosLiveRegion } from './announcements';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

interface StepperProps {
  /** The plural noun that is counted: the buttons read "Fewer people" and "More people". */
  unit: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  variant?: TextVariant;
}

export function Stepper({
  unit,
  value,
  min,
  max,
  onChange,
  variant = 'heading',
}: StepperProps): ReactNode {
  useIosLiveRegion(String(value));
  return (
    <View style={styles.stepper}>
      <RoundButton
        label={`Fewer ${unit}`}
        icon={Minus}
        variant="tonal"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <ThemedText variant={variant} isCentred aria-live="polite" style={styles.value}>
        {value}
      </ThemedText>
      <RoundButton
        label={`More ${unit}`}
        icon={Plus}
        variant="tonal"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // No flexGrow: in Yoga it makes the stepper as wide as a row that contains it.
  value: { minWidth: sizes.chip, fontVariant: ['tabular-nums'] },
});
