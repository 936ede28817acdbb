import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '../../components/navigation';
import { RoundButton } from '../../components/RoundButton';
import { StepProgress } from '../../components/StepProgress';
import { ThemedText } from '../../components/ThemedText';
import { formatStepPosition, type CookingSession } from '../../domain/cooking/session';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

interface CookingHeaderProps {
  session: CookingSession;
  onShowRecipe(): void;
}

export function CookingHeader({ session, onShowRecipe }: CookingHeaderProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <>
      <View style={styles.row}>
        <RoundButton label="Leave and continue later" icon={X} onPress={navigateBack} />
        <View style={styles.titles}>
          <ThemedText role="heading" variant={isStacked ? 'label' : 'subheading'} isCentred>
            {formatStepPosition(session)}
          </ThemedText>
          {!isStacked && (
            <ThemedText variant="secondary" tone="neutral" isCentred numberOfLines={1}>
              {session.title}
            </ThemedText>
          )}
        </View>
        <RoundButton label="All steps and ingredients" icon={List} onPress={onShowRecipe} />
      </View>
      <View aria-hidden>
        <StepProgress stepIndex={session.stepIndex} stepCount={session.steps.length} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
