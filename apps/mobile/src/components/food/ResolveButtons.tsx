import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ActionButton } from '../ActionButton';
import { ButtonRow } from '../ButtonRow';
import { playLightHaptic } from '../haptics';
import { useAction } from '../../store/hooks';
import { resolveItems } from '../../store/items';
import { useIsNarrow } from '../../theme/hooks';

interface ResolveButtonsProps {
  itemIds: string[];
  onResolved(): void;
}

/** Mark discarded and Mark used, for a screen's footer. */
export function ResolveButtons({ itemIds, onResolved }: ResolveButtonsProps): ReactNode {
  const markItems = useAction(resolveItems);
  const isNarrow = useIsNarrow();
  const isDisabled = itemIds.length === 0;

  async function markAs(status: 'used' | 'discarded'): Promise<void> {
    playLightHaptic();
    if ((await markItems(itemIds, status)).ok) onResolved();
  }

  return (
    <ButtonRow>
      <ActionButton
        label="Mark discarded"
        variant="outlined"
        isDisabled={isDisabled}
        onPress={() => markAs('discarded')}
      />
      <ActionButton
        label="Mark used"
        icon={isNarrow ? undefined : Check}
        isDisabled={isDisabled}
        onPress={() => markAs('used')}
      />
    </ButtonRow>
  );
}
