import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { useIosLiveRegion } from '../../../components/announcements';
import { Pip } from '../../../components/Pip';
import { darkColors } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import { DarkText } from './DarkText';
import { PillButton } from './PillButton';

const LONG_WAIT_MS = 15_000;
const PIP_SIZE = 104;

interface AnalysisSpinnerProps {
  onCancel(): void;
}

function ProgressCard({ onCancel }: AnalysisSpinnerProps): ReactNode {
  const [isLongWait, setIsLongWait] = useState(false);
  const message = isLongWait
    ? 'Still looking. A full shelf takes a little longer.'
    : 'Pip is naming each item and checking how fresh it is.';
  useIosLiveRegion(message);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsLongWait(true), LONG_WAIT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // Android's back button closes the overlay without a callback, so its closing is the signal.
  const cancelOnClose = useEffectEvent(onCancel);
  useEffect(() => () => cancelOnClose(), []);

  return (
    <ScrollView contentContainerStyle={styles.backdrop}>
      <View onAccessibilityEscape={onCancel} style={styles.card}>
        <Pip size={PIP_SIZE} expression="thinking" />
        <DarkText role="heading" variant="heading" isCentred>
          Looking at your food…
        </DarkText>
        <DarkText aria-live="polite" variant="secondary" color={darkColors.secondaryText} isCentred>
          {message}
        </DarkText>
        <ActivityIndicator
          aria-label="Analysing"
          size="large"
          color={darkColors.primary}
          style={styles.indicator}
        />
        <View style={styles.button}>
          <PillButton label="Cancel" onPress={onCancel} />
        </View>
      </View>
    </ScrollView>
  );
}

/** Covers the screen while it is mounted. It calls `onCancel` when it closes, for any reason. */
export function AnalysisSpinner({ onCancel }: AnalysisSpinnerProps): ReactNode {
  return (
    <Spinner visible cancelable spinnerKey="analysis" overlayColor={darkColors.scrim}>
      <ProgressCard onCancel={onCancel} />
    </Spinner>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 320,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: darkColors.background,
  },
  indicator: { marginVertical: spacing.md },
  button: { alignSelf: 'stretch' },
});
