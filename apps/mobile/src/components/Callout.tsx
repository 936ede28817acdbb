import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { useColors } from '../theme/hooks';
import { radius, sizes, spacing } from '../theme/metrics';
import { ThemedText } from './ThemedText';

interface CalloutProps extends PropsWithChildren {
  tone: ToneName;
  title?: string;
  message: string;
  icon?: LucideIcon;
}

/** A tinted message within a screen. `children` are small buttons. */
export function Callout({
  tone,
  title,
  message,
  icon: Icon = CircleAlert,
  children,
}: CalloutProps): ReactNode {
  const { container, text } = useColors().tones[tone];
  return (
    <View aria-live="polite" style={[styles.callout, { backgroundColor: container }]}>
      <Icon size={sizes.icon} color={text} style={styles.icon} />
      <View style={styles.content}>
        {title !== undefined && (
          <ThemedText variant="secondaryStrong" tone={tone}>
            {title}
          </ThemedText>
        )}
        <ThemedText variant="secondary" tone={tone}>
          {message}
        </ThemedText>
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  icon: { flexShrink: 0 },
  content: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
