import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/hooks';
import { sizes, spacing } from '../theme/metrics';
import { NoticeBar } from './NoticeBar';

interface ScreenLayoutProps extends PropsWithChildren {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Floats at the bottom right; a notice moves it up. */
  floatingButton?: ReactNode;
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
  /** The content scrolls itself, as a FlashList does, and applies `layoutStyles.column`. */
  hasOwnScrolling?: boolean;
  /** The content starts under the status bar. */
  isFullBleed?: boolean;
}

export function ScreenLayout({
  header,
  footer,
  floatingButton,
  isTab,
  hasOwnScrolling,
  isFullBleed,
  children,
}: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ height: isFullBleed ? 0 : insets.top }} />
      {header && <View style={[layoutStyles.column, styles.header]}>{header}</View>}
      <View style={styles.body}>
        {hasOwnScrolling ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              layoutStyles.column,
              styles.content,
              { paddingBottom: contentBottomInset + spacing.xl },
            ]}
          >
            {children}
          </ScrollView>
        )}
        <View style={[styles.overlay, { bottom: contentBottomInset }]}>
          {floatingButton && <View style={styles.floatingButton}>{floatingButton}</View>}
          {isFocused && <NoticeBar />}
        </View>
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <View style={[layoutStyles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export const layoutStyles = StyleSheet.create({
  /** The side margins on a phone, and the centred column on a tablet. */
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingTop: spacing.md, paddingBottom: spacing.md, gap: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  overlay: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  floatingButton: { alignSelf: 'flex-end', marginRight: spacing.lg, marginBottom: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  footerContent: { gap: spacing.sm },
}));
