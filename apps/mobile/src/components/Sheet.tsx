import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../store/hooks';
import { createStylesHook, useIsStacked } from '../theme/hooks';
import { MOTION_DURATION_MS, radius, sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { Callout } from './Callout';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** A tap outside the sheet does not close it while it holds unsaved input. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet that is open while it is mounted. iOS presents one modal at a time. */
export function Sheet(props: SheetProps): ReactNode {
  // A modal would stay on top of the screen that a notification or a link opens.
  return useIsFocused() && <SheetModal {...props} />;
}

/** A sheet that belongs to no screen. */
export function SheetModal({
  title,
  subtitle,
  onClose,
  footer,
  hasUnsavedInput,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The sheet covers the notice bar, so it repeats an error that occurs while it is open.
  const notice = useAppState((state) => state.notice);
  const [noticeAtOpening] = useState(notice);
  // At large text sizes the subtitle scrolls, or the header would take half of the screen.
  const isStacked = useIsStacked();
  const subtitleText = subtitle !== undefined && (
    <ThemedText variant="secondary" tone="neutral">
      {subtitle}
    </ThemedText>
  );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          focusable={false}
          disabled={hasUnsavedInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              marginTop: insets.top + spacing.lg,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
            },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <ThemedText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={maxFontScales.title}
              >
                {title}
              </ThemedText>
              {!isStacked && subtitleText}
            </View>
            <RoundButton label="Close" icon={X} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
            {isStacked && subtitleText}
            {children}
          </ScrollView>
          {notice?.isError && notice !== noticeAtOpening && (
            <View style={styles.section}>
              <Callout tone="use_today" message={notice.message} />
            </View>
          )}
          {footer && <View style={styles.section}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingTop: spacing.lg,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1 },
  section: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
