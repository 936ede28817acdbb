import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { Pip } from '../../../components/Pip';
import { darkColors } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import { DarkText } from './DarkText';
import { PillButton } from './PillButton';

const LONG_WAIT_MS = 15_000;
const PIP_SIZE = 104;

/** Covers the screen while it is mounted. */
export function AnalysisSpinner({ onCancel }: { onCancel(): void }): ReactNode {
  const [isLongWait, setIsLongWait] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsLongWait(true), LONG_WAIT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Spinner visible spinnerKey="analysis" overlayColor={darkColors.scrim}>
      <ScrollView contentContainerStyle={styles.backdrop}>
        <View onAccessibilityEscape={onCancel} style={styles.card}>
          <Pip size={PIP_SIZE} expression="thinking" />
          <DarkText role="heading" variant="heading" isCentred>
            Looking at your food…
          </DarkText>
          <DarkText
            aria-live="polite"
            variant="secondary"
            color={darkColors.secondaryText}
            isCentred
          >
            {isLongWait
              ? 'Still looking. A full shelf takes a little longer.'
              : 'Pip is naming each item and checking how fresh it is.'}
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
