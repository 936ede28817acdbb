import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAction, useAppContext, useAppState } from '../store/hooks';
import { dismissNotice, undoNotice } from '../store/notices';
import { useColors } from '../theme/hooks';
import { radius, spacing } from '../theme/metrics';
import { maxFontScales, typography } from '../theme/typography';
import { ThemedText } from './ThemedText';

/** Shows the store's notice on the focused screen, until `useNoticeLifetime` dismisses it. */
export function NoticeBar(): ReactNode {
  const context = useAppContext();
  const colors = useColors();
  const notice = useAppState((state) => state.notice);
  const undo = useAction(undoNotice);

  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={Infinity}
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
