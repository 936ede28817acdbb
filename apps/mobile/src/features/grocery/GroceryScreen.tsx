import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { RoundButton } from '../../components/RoundButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { GroceryEntry } from '../../domain/grocery/grocery-entry';
import type { GroceryList } from '../../domain/grocery/grocery-list';
import { shareEntries } from '../../store/grocery/entries';
import { loadGroceryList } from '../../store/grocery/queries';
import { useAction } from '../../store/hooks';
import { useQuery } from '../../store/use-query';
import { useIsStacked } from '../../theme/hooks';
import { AddEntryForm } from './AddEntryForm';
import { EditEntrySheet } from './EditEntrySheet';
import { EmptyGroceryList } from './EmptyGroceryList';
import { buildRows } from './grocery-rows';
import { GrocerySections } from './GrocerySections';

function describeList(list: GroceryList | undefined): string {
  // A blank line keeps the header's height while the list loads.
  if (!list) return ' ';
  return list.toBuy.length === 0 ? 'Nothing to buy' : `${list.toBuy.length} to buy`;
}

export function GroceryScreen(): ReactNode {
  const list = useQuery(loadGroceryList);
  const share = useAction(shareEntries);
  const [editedEntry, setEditedEntry] = useState<GroceryEntry>();
  // At large text sizes the full header would leave no room between the form and the keyboard.
  const titles = useIsStacked()
    ? { title: 'Grocery' }
    : { title: 'Grocery list', subtitle: describeList(list) };
  const toBuy = list?.toBuy ?? [];
  const rows = list ? buildRows(list) : [];

  return (
    <ScreenLayout
      isTab
      hasOwnScrolling={rows.length > 0}
      header={
        <>
          <ScreenHeader {...titles}>
            <RoundButton
              label="Share list"
              icon={Share}
              isDisabled={toBuy.length === 0}
              onPress={() => share(toBuy)}
            />
          </ScreenHeader>
          <AddEntryForm listedNames={toBuy.map((entry) => entry.normalizedName)} />
        </>
      }
    >
      {list && rows.length === 0 && <EmptyGroceryList />}
      {list && rows.length > 0 && (
        <GrocerySections list={list} rows={rows} onEdit={setEditedEntry} />
      )}
      {editedEntry && (
        <EditEntrySheet entry={editedEntry} onClose={() => setEditedEntry(undefined)} />
      )}
    </ScreenLayout>
  );
}
