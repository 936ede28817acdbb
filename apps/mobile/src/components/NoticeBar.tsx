import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAction, useAppContext, useAppState } from '../store/hooks';
import { dismissNotice, undoNotice } from '../store/notices';
import { useColors } from '../theme/hooks';
import { radius, spacing } from '../theme/metrics';
import { maxFontScales, typography } from '../theme/typography';
import { ThemedText } from './ThemedText';

const BRIEF_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

/** Shows the store's notice. `ScreenLayout` renders it on the focused screen. */
export function NoticeBar(): ReactNode {
  const context = useAppContext();
  const colors = useColors();
  const notice = useAppState((state) => state.notice);
  const undo = useAction(undoNotice);

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={notice.undo || notice.isError ? LONG_DURATION_MS : BRIEF_DURATION_MS}
      onDismiss={() => dismissNotice(context)}
      action={
        notice.undo && {
          label: 'Undo',
          maxFontSizeMultiplier: maxFontScales.fixedFrame,
          labelStyle: styles.undoLabel,
          onPress: () => undo(),
        }
      }
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      <ThemedText
        variant="secondary"
        maxFontSizeMultiplier={maxFontScales.title}
        style={{ color: colors.onInverseSurface }}
      >
        {notice.message}
      </ThemedText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  bar: { marginTop: 0, marginHorizontal: spacing.lg, borderRadius: radius.control },
  undoLabel: typography.secondaryStrong,
});
