import { useCallback, useState } from 'react';
import { toggleValue } from '../../domain/lists';

export interface Selection {
  /** Undefined unless the user is selecting. */
  selectedIds: string[] | undefined;
  /** Adds `itemIds` to the selection. Starts selecting, if necessary. */
  selectItems(itemIds: string[]): void;
  /** Starts selecting, if necessary. */
  toggleItem(itemId: string): void;
  stopSelecting(): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const stopSelecting = useCallback(() => setSelectedIds(undefined), []);
  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds((ids = []) => toggleValue(ids, itemId));
  }, []);

  function selectItems(itemIds: string[]): void {
    setSelectedIds((ids = []) => [...new Set([...ids, ...itemIds])]);
  }

  return { selectedIds, selectItems, toggleItem, stopSelecting };
}
