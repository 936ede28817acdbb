import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createRecipeTestContext } from '../../../../../dev/testing/create-recipe-test-context';
import { suggestRecipes } from './suggest-recipes';

const carrots = createFoodItem({ name: 'Carrots', daysLeft: 8 });
const REGENERATION = { isRegeneration: true };

function createContext() {
  return createRecipeTestContext({ foodItems: [createFoodItem({ daysLeft: 1 }), carrots] });
}

async function createContextAtLimit() {
  const testContext = await createContext();
  for (let index = 0; index < 5; index += 1)
    await suggestRecipes(testContext.context, REGENERATION);
  testContext.sendRequest.mockClear();
  return testContext;
}

it('counts and keeps a changed pick', async () => {
  const { context, readIdeas } = await createContext();

  await suggestRecipes(context, { ...REGENERATION, pickedItemIds: [carrots.id] });

  expect(await readIdeas()).toMatchObject({
    day: { regenerationCount: 1 },
    pick: { items: [carrots] },
    needsRequest: false,
  });
});

it('does not count a failed regeneration', async () => {
  const { context, apiClient, readRegenerationCount } = await createContext();
  apiClient.faults.failure = 'timeout';

  await suggestRecipes(context, REGENERATION);

  expect(await readRegenerationCount()).toBe(0);
});

it('refuses a sixth regeneration without a request', async () => {
  const { context, sendRequest } = await createContextAtLimit();

  await suggestRecipes(context, REGENERATION);

  expect(sendRequest).not.toHaveBeenCalled();
});

it('neither refuses nor counts a featured item', async () => {
  const { context, sendRequest, readRegenerationCount } = await createContextAtLimit();

  await suggestRecipes(context, { featuredItemId: carrots.id });

  expect(sendRequest).toHaveBeenCalledTimes(1);
  expect(await readRegenerationCount()).toBe(5);
});

it.each([
  [1, 0],
  [-1, 5],
  [-30, 0],
])('has, when the date moves by %i, a count of %i', async (dayCount, expectedCount) => {
  const { context, readRegenerationCount } = await createContextAtLimit();

  context.services.clock.advanceDays(dayCount);

  expect(await readRegenerationCount()).toBe(expectedCount);
});
