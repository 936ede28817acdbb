import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsStacked } from '../theme/hooks';
import { spacing } from '../theme/metrics';

/** Sets buttons side by side, or one above the other at large text sizes. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isStacked = useIsStacked();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
