import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createDetectedItem } from '../../../../../dev/fixtures/scans';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { readGroceryList } from '../../../../../dev/testing/read-grocery-list';
import { exportFile, loadUserData } from '../../../../../dev/testing/user-data';
import { finishCooking } from '../cooking/finish';
import { loadCookingSession, startCooking } from '../cooking/session';
import { addTypedEntry, dismissSuggestion } from '../grocery/add-entries';
import { checkEntry, uncheckEntry } from '../grocery/entries';
import { loadHistory } from '../item-queries';
import * as itemActions from '../items';
import { undoNotice } from '../notices';
import { deleteExpiredCrops } from '../photo-files';
import { updateProfile } from '../profile';
import { suggestQuickRecipes } from '../recipes/suggest-recipes';
import { analyseScan } from '../scans/analyse-scan';
import { confirmScan } from '../scans/confirm-scan';
import { addScanPhoto } from '../scans/scan-photos';
import { restoreData } from './restore-data';

const LONGEST_NAME = "Grandmother's slow-roasted tomato and red pepper pasta sauce";
const NAMES = ['Milk', 'Spinach', 'Chicken', 'Leftover curry', '豆腐', '🥑', '?', LONGEST_NAME];
const BOUNDING_BOX = { x: 0.1, y: 0.1, width: 0.3, height: 0.3 };

const selectValue = (values, index) => values[index % values.length];
const getState = (context) => context.store.getState();

/** Returns an action that applies `run` to one of the values of `listValues`, if there is any. */
function applyToOne(listValues, run) {
  return async (context, index) => {
    const value = selectValue(await listValues(context), index);
    if (value) await run(context, value, index);
  };
}

function applyToItem(run) {
  return applyToOne((context) => getState(context).activeItems.map((item) => item.id), run);
}

function applyToGrocerySection(section, run) {
  return applyToOne(async (context) => (await readGroceryList(context))[section], run);
}

async function takeScan(context, index) {
  const id = context.services.createId();
  context.services.apiClient.replies.items = [...NAMES, 'Milk']
    .slice(index % NAMES.length)
    .map((name) => createDetectedItem({ name, daysLeft: index, boundingBox: BOUNDING_BOX }));
  const storageArea = selectValue(['fridge', 'produce_drawer'], index);
  await addScanPhoto(context, { id, storageArea }, 'file:///cache/fridge.jpg');
  await analyseScan(context, id);
}

async function cookRecipe(context, index) {
  await suggestQuickRecipes(context);
  const recipe = selectValue((await loadUserData(context)).recipes, index);
  await startCooking(context, recipe, 2);
  const { id, usesItemIds } = await context.database.read(loadCookingSession);
  await finishCooking(context, id, { usedItemIds: usesItemIds, hasLeftovers: true });
}

const confirmAnyScan = applyToOne(
  (context) => getState(context).unconfirmedScans,
  (context, scan) => confirmScan(context, scan.id),
);

const ACTIONS = {
  takeScan,
  confirmAnyScan,
  takeAndConfirmScan: (context, index) =>
    takeScan(context, index).then(() => confirmAnyScan(context, 0)),
  cookRecipe,
  undoNotice,
  deleteExpiredCrops,
  moveClock: async (context, index) => context.services.clock.advanceDays(index - 8),
  changeDiet: (context, index) => updateProfile(context, { diets: index % 2 ? ['vegan'] : [] }),
  addItem: (context, index) =>
    itemActions.addItem(context, context.services.createId(), selectValue(NAMES, index), null),
  renameItem: applyToItem((context, id, index) =>
    itemActions.renameItem(context, id, selectValue(NAMES, index)),
  ),
  resolveItem: applyToItem((context, id, index) =>
    itemActions.resolveItems(context, [id], selectValue(['used', 'discarded', 'deleted'], index)),
  ),
  setDaysLeft: applyToItem(itemActions.setDaysLeft),
  freezeItem: applyToItem(itemActions.freezeItem),
  thawItem: applyToItem(itemActions.thawItem),
  putBackItem: applyToOne(
    ({ database, services }) =>
      database.read((connection) => loadHistory(connection, services.clock.getMoment())),
    (context, { id }) => itemActions.putBackItem(context, id),
  ),
  addEntry: (context, index) => addTypedEntry(context, { name: selectValue(NAMES, index) }),
  checkEntry: applyToGrocerySection('toBuy', (context, { id }) => checkEntry(context, id)),
  uncheckEntry: applyToGrocerySection('bought', (context, { id }) => uncheckEntry(context, id)),
  dismissSuggestion: applyToGrocerySection('suggested', dismissSuggestion),
};

const arbitrarySteps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(40)), {
  minLength: 40,
  maxLength: 60,
});

it('moves to a new phone whatever data the actions produce', async () => {
  await fc.assert(
    fc.asyncProperty(arbitrarySteps, async (steps) => {
      const oldPhone = await createTestContext();
      for (const [actionName, index] of steps) await ACTIONS[actionName](oldPhone, index);
      const oldData = await loadUserData(oldPhone);
      const newPhone = await createTestContext();

      await restoreData(newPhone, await exportFile(oldPhone));

      expect(await loadUserData(newPhone)).toEqual({
        ...oldData,
        scans: oldData.scans.filter((scan) => scan.status === 'confirmed'),
        cookingSessions: [],
      });
    }),
    { seed: 20270110, numRuns: 12 },
  );
});
