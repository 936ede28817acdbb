import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../components/ChoiceChip';
import { useDeferredAction } from '../../components/use-deferred-action';
import { findCompletions, listCandidates, type KnownName } from '../../domain/grocery/completions';
import { loadPastNames } from '../../store/grocery/queries';
import { useQuery } from '../../store/use-query';
import { spacing } from '../../theme/metrics';
import { getEntryIllustration } from './get-entry-illustration';

interface CompletionChipProps {
  name: string;
  onSelect(): Promise<void>;
}

function CompletionChip({ name, onSelect }: CompletionChipProps): ReactNode {
  const { isPending, deferAction } = useDeferredAction(name);
  return (
    <ChoiceChip
      role="button"
      label={name}
      accessibilityLabel={`Add ${name}`}
      illustration={getEntryIllustration(name)}
      isSelected={isPending}
      onPress={() => deferAction(onSelect)}
    />
  );
}

interface CompletionChipsProps {
  text: string;
  excludedNames: string[];
  onSelect(completion: KnownName): Promise<void>;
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
        <CompletionChip
          key={completion.name}
          name={completion.name}
          onSelect={() => onSelect(completion)}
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
