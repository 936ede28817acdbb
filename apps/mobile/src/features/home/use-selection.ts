import { useCallback, useState } from 'react';

export interface Selection {
  /** Undefined unless the user is selecting. */
  selectedIds: string[] | undefined;
  startSelecting(): void;
  stopSelecting(): void;
  /** Starts selecting, if necessary. */
  toggleItem(itemId: string): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const stopSelecting = useCallback(() => setSelectedIds(undefined), []);
  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds((ids = []) =>
      ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
    );
  }, []);
  return { selectedIds, startSelecting: () => setSelectedIds([]), stopSelecting, toggleItem };
}
