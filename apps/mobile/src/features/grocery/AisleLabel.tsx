import type { GroceryAisle } from '@crisper/shared';
import type { ReactNode } from 'react';
import { ThemedText } from '../../components/ThemedText';
import { createStylesHook } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

const AISLE_LABELS: Record<GroceryAisle, string> = {
  produce: 'Fruit and vegetables',
  bakery: 'Bakery',
  meat: 'Meat and fish',
  dairy: 'Dairy and eggs',
  deli: 'Deli and chilled',
  pantry: 'Cupboard',
  drinks: 'Drinks',
  other: 'Everything else',
};

export function AisleLabel({ aisle }: { aisle: GroceryAisle }): ReactNode {
  const styles = useStyles();
  return (
    <ThemedText role="heading" variant="label" tone="neutral" style={styles.label}>
      {AISLE_LABELS[aisle]}
    </ThemedText>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.insetSurface,
  },
}));
