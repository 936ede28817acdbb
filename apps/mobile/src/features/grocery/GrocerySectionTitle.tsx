import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { SectionTitle } from '../../components/SectionTitle';
import { useDeferredAction } from '../../components/use-deferred-action';
import type { GroceryList } from '../../domain/grocery/grocery-list';
import { addGroceryEntries } from '../../store/grocery/add-entries';
import { clearBought } from '../../store/grocery/entries';
import { useAction } from '../../store/hooks';
import type { SectionName } from './grocery-rows';

const SECTION_TITLES: Record<SectionName, string> = {
  toBuy: 'To buy',
  suggested: 'Suggested',
  bought: 'Bought',
};

interface GrocerySectionTitleProps {
  section: SectionName;
  list: GroceryList;
}

export function GrocerySectionTitle({ section, list }: GrocerySectionTitleProps): ReactNode {
  const accept = useAction(addGroceryEntries);
  const clear = useAction(clearBought);
  const { isPending, deferAction } = useDeferredAction(section);
  const rowCount = list[section].length;

  return (
    <SectionTitle title={SECTION_TITLES[section]} count={rowCount || undefined}>
      {section === 'suggested' && rowCount > 1 && (
        <ActionButton
          label="Add all"
          accessibilityLabel="Add all suggestions"
          variant="text"
          isSmall
          isDisabled={isPending}
          onPress={() => deferAction(() => accept(list.suggested))}
        />
      )}
      {section === 'bought' && (
        <ActionButton
          label="Clear"
          accessibilityLabel="Clear bought items"
          variant="text"
          isSmall
          onPress={() => clear(list.bought)}
        />
      )}
    </SectionTitle>
  );
}
