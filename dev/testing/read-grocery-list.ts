import type { GroceryList } from '../../apps/mobile/src/domain/grocery/grocery-list';
import type { AppContext } from '../../apps/mobile/src/store/app-context';
import { loadGroceryList } from '../../apps/mobile/src/store/grocery/queries';

/** What the Grocery tab shows at the clock's current time. */
export function readGroceryList({ database, services }: AppContext): Promise<GroceryList> {
  return database.read((connection) => loadGroceryList(connection, services.clock.getMoment()));
}
