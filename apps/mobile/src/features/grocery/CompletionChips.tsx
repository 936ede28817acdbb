import { getFoodIllustration } from '@crisper/shared';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../components/ChoiceChip';
import { findCompletions, listCandidates, type KnownName } from '../../domain/grocery/completions';
import { loadPastNames } from '../../store/grocery/queries';
import { useQuery } from '../../store/use-query';
import { spacing } from '../../theme/metrics';

interface CompletionChipsProps {
  text: string;
  excludedNames: string[];
  onSelect(completion: KnownName): void;
}

export function CompletionChips({
  text,
  excludedNames,
  onSelect,
}: CompletionChipsProps): ReactNode {
  const pastNames = useQuery(loadPastNames);
  const candidates = useMemo(() => (pastNames ? listCandidates(pastNames) : []), [pastNames]);
  const completions = findCompletions(text, candidates, excludedNames);

  if (completions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {completions.map((completion) => (
        <ChoiceChip
          key={completion.name}
          role="button"
          label={completion.name}
          accessibilityLabel={`Add ${completion.name}`}
          illustration={getFoodIllustration(completion.name)}
          onPress={() => onSelect(completion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the screen's side margins.
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
