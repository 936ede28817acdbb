import { useFocusEffect } from 'expo-router';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create as createStoreHook } from 'zustand';

const useIsDialogOpen = createStoreHook<boolean>(() => false);

/** Hides `DialogBackground` from screen readers while the calling dialog's screen has focus. */
export function useHiddenBackground(): void {
  useFocusEffect(
    useCallback(() => {
      useIsDialogOpen.setState(true);
      return () => useIsDialogOpen.setState(false);
    }, []),
  );
}

/** Wraps the screens. Paper's dialog is an ordinary view, which a screen reader can move out of. */
export function DialogBackground({ children }: PropsWithChildren): ReactNode {
  // Without `collapsable`, each change of `aria-hidden` would move the screens to another parent.
  return (
    <View aria-hidden={useIsDialogOpen()} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
