import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Shows the back button, with a smaller title. A tab has none. */
  onBack?: () => void;
}

/** `children` are the buttons at the end of the header. */
export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && <RoundButton label="Back" icon={ChevronLeft} onPress={onBack} />}
      <View style={[styles.titles, onBack && styles.titlesAfterButton]}>
        <ThemedText role="heading" variant={onBack ? 'heading' : 'title'}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="secondary" tone="neutral">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.button },
  titles: { flex: 1 },
  titlesAfterButton: { marginLeft: spacing.xs },
});
