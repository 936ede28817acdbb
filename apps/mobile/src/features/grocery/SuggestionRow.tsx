import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { RoundButton } from '../../components/RoundButton';
import { ThemedText } from '../../components/ThemedText';
import { useDeferredAction } from '../../components/use-deferred-action';
import type { Suggestion } from '../../domain/grocery/suggestions';
import { capitalize } from '../../domain/wording';
import { addGroceryEntries, dismissSuggestion } from '../../store/grocery/add-entries';
import { useAction } from '../../store/hooks';
import { useIsStacked } from '../../theme/hooks';
import { DISABLED_OPACITY, spacing } from '../../theme/metrics';
import { getEntryIllustration } from './get-entry-illustration';

const SOURCE_LABELS: Record<Suggestion['source'], string> = {
  replace: 'Replace',
  predicted: 'Running low',
};

export function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const isStacked = useIsStacked();
  const accept = useAction(addGroceryEntries);
  const dismiss = useAction(dismissSuggestion);
  const { isPending, deferAction } = useDeferredAction(suggestion.normalizedName);
  const name = capitalize(suggestion.name);

  return (
    <View style={[styles.row, isStacked && styles.stackedRow, isPending && styles.pendingRow]}>
      {!isStacked && <Illustration name={getEntryIllustration(name)} size={spacing.xxl} />}
      <View accessible style={!isStacked && styles.texts}>
        <ThemedText variant="bodyStrong">{name}</ThemedText>
        <ThemedText variant="secondary" tone="neutral">
          {`${SOURCE_LABELS[suggestion.source]} · ${suggestion.reason}`}
        </ThemedText>
      </View>
      <View style={styles.buttons}>
        <RoundButton
          label={`Dismiss ${name}`}
          icon={X}
          variant="plain"
          onPress={() => deferAction(() => dismiss(suggestion))}
        />
        <RoundButton
          label={`Add ${name} to the list`}
          icon={Plus}
          variant="tonal"
          onPress={() => deferAction(() => accept([suggestion]))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm + 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', paddingLeft: spacing.lg },
  pendingRow: { opacity: DISABLED_OPACITY },
  texts: { flex: 1, marginLeft: spacing.md },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
});
