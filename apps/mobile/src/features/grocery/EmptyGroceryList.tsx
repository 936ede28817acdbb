import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { MIN_STAPLE_SCAN_COUNT } from '../../domain/grocery/staple';

export function EmptyGroceryList(): ReactNode {
  return (
    <EmptyState
      title="Your list is empty"
      message={`Add what you need above. Foods that appear in ${MIN_STAPLE_SCAN_COUNT} scans become staples, and Pip suggests them when they run low.`}
      illustrations={['bread', 'carrot', 'egg', 'lemon']}
    />
  );
}
