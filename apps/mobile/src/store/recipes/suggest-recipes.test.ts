import { findRecipeViolations } from '@crisper/shared';
import { describe, expect, it, vi } from 'vitest';
import { createRecipe } from '../../../../../dev/fixtures/recipes';
import { createFoodItem, createProfile } from '../../../../../dev/fixtures/records';
import { createRecipeTestContext } from '../../../../../dev/testing/create-recipe-test-context';
import { recipes, recipeSets } from '../../database/schema';
import { deleteAllData } from '../data/delete-all-data';
import { renameItem, resolveItems } from '../items';
import { updateProfile } from '../profile';
import { toggleSavedRecipe } from './saved-recipes';
import { suggestQuickRecipes, suggestRecipes } from './suggest-recipes';

const spinach = createFoodItem({ name: 'Spinach', daysLeft: 1 });
const carrots = createFoodItem({ name: 'Carrots', daysLeft: 8 });
const pastEstimateBananas = createFoodItem({ name: 'Bananas', daysLeft: 0 });
const REGENERATION = { isRegeneration: true };

function createContext(profileFields = {}, foodItems = [spinach, carrots]) {
  return createRecipeTestContext({ profiles: [createProfile(profileFields)], foodItems });
}

function createReply(...ingredientNames) {
  return ingredientNames.map((name, index) =>
    createRecipe({
      title: `Supper ${index + 1}`,
      dietTags: ['vegan'],
      ingredients: ['spinach', name].map((ingredientName) => ({ name: ingredientName, qty: '1' })),
      steps: [{ text: 'Cook until tender.' }],
    }),
  );
}

const listSources = (recipeList) => recipeList.map((recipe) => recipe.source);
const THREE_TEMPLATES = ['template', 'template', 'template'];

describe('the request', () => {
  it('carries the picked items and the Profile', async () => {
    const profile = { diets: ['vegan'], avoidedIngredients: ['nuts'], householdSize: 4 };
    const { context, sendRequest } = await createContext(profile);

    await suggestRecipes(context, { featuredItemId: carrots.id });

    expect(sendRequest.mock.calls[0][0]).toEqual({
      ...profile,
      cookingStyle: 'quick',
      itemNames: ['Carrots', 'Spinach'],
    });
  });

  it('is not repeated while the pick and the Profile are unchanged', async () => {
    const { context, sendRequest } = await createContext();
    await suggestRecipes(context, { featuredItemId: carrots.id });
    await updateProfile(context, { alertTime: '09:00' });

    await suggestRecipes(context);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('is needed again when a picked item is used', async () => {
    const { context, readIdeas } = await createContext();
    await suggestRecipes(context);

    await resolveItems(context, [spinach.id], 'used');

    expect((await readIdeas()).needsRequest).toBe(true);
  });

  it('is needed again when a picked item is renamed, and its recipes are hidden', async () => {
    const { context, readIdeas } = await createContext();
    await suggestRecipes(context);

    await renameItem(context, spinach.id, 'Mint');

    expect(await readIdeas()).toMatchObject({ needsRequest: true, recipeSet: undefined });
  });

  it('gives new titles on a regeneration', async () => {
    const { context, readIdeas } = await createContext();
    await suggestRecipes(context);

    await suggestRecipes(context, REGENERATION);

    expect(new Set((await readIdeas()).recentTitles).size).toBe(6);
  });
});

describe('the diet check on the device', () => {
  it.each([
    ['is tagged vegan and lists honey', 'honey', ['vegan']],
    ['lists bleach', 'bleach', []],
  ])('replaces a recipe that %s', async (_title, ingredientName, diets) => {
    const { context, apiClient, readRecipes } = await createContext({ diets });
    apiClient.replies.recipes = createReply(ingredientName, 'rice', 'lentils');

    await suggestRecipes(context);

    expect(await readRecipes()).toMatchObject([
      { title: 'Supper 2' },
      { title: 'Supper 3' },
      { source: 'template' },
    ]);
  });

  it('keeps vegan ingredients that sound like animal products', async () => {
    const { context, apiClient, readRecipes } = await createContext({ diets: ['vegan'] });
    apiClient.replies.recipes = createReply('eggplant', 'oat milk', 'peanut butter');

    await suggestRecipes(context);

    expect(listSources(await readRecipes())).toEqual(['model', 'model', 'model']);
  });

  it('derives the tags from the ingredients', async () => {
    const { context, apiClient, readRecipes } = await createContext();
    apiClient.replies.recipes = createReply('butter', 'rice', 'lentils');

    await suggestRecipes(context);

    expect((await readRecipes())[0].dietTags).toEqual(['vegetarian', 'gluten_free']);
  });

  it('hides a stored set that a changed Profile rules out', async () => {
    const { context, apiClient, readRecipes } = await createContext();
    apiClient.replies.recipes = createReply('bacon', 'rice', 'lentils');
    await suggestRecipes(context);

    await updateProfile(context, { diets: ['vegetarian'] });

    expect(await readRecipes()).toBeUndefined();
  });

  it('replaces that set while offline', async () => {
    const { context, apiClient, readRecipes } = await createContext();
    apiClient.replies.recipes = createReply('bacon', 'rice', 'lentils');
    await suggestRecipes(context);
    await updateProfile(context, { diets: ['vegan'] });
    apiClient.faults.failure = 'offline';

    await suggestRecipes(context);

    const violations = (await readRecipes()).map((recipe) =>
      findRecipeViolations(recipe, { diets: ['vegan'] }),
    );
    expect(violations).toEqual([[], [], []]);
  });
});

describe('a failed request', () => {
  it.each([
    ['malformed', 2],
    ['offline', 1],
    ['unavailable', 1],
  ])('that is %s is sent %i times in all', async (failure, expectedCount) => {
    const { context, apiClient, sendRequest } = await createContext();
    apiClient.faults.failure = failure;

    expect(await suggestRecipes(context)).toBe(failure);
    expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
  });

  it('succeeds when the retry is well formed', async () => {
    const { context, sendRequest, readRecipes } = await createContext();
    sendRequest.mockResolvedValueOnce({ ok: true, data: { recipes: createReply('rice') } });

    await suggestRecipes(context);

    expect(listSources(await readRecipes())).toEqual(['model', 'model', 'model']);
  });

  it('leaves the last set on show', async () => {
    const { context, apiClient, readRecipes } = await createContext();
    await suggestRecipes(context);
    const lastRecipes = await readRecipes();
    await resolveItems(context, [carrots.id], 'used');
    apiClient.faults.failure = 'offline';

    await suggestRecipes(context);

    expect(await readRecipes()).toEqual(lastRecipes);
  });

  it('gives three templates when there is no set', async () => {
    const { context, apiClient, readRecipes } = await createContext();
    apiClient.faults.failure = 'offline';

    await suggestRecipes(context);

    expect(listSources(await readRecipes())).toEqual(THREE_TEMPLATES);
  });

  it('gives templates when the last set lacks the featured item', async () => {
    const { context, apiClient, readRecipes } = await createContext({}, [pastEstimateBananas]);
    const options = { featuredItemId: pastEstimateBananas.id };
    await suggestRecipes(context);
    apiClient.faults.failure = 'offline';

    await suggestRecipes(context, options);

    expect((await readRecipes(options))[0]).toMatchObject({
      source: 'template',
      usesItemIds: [pastEstimateBananas.id],
    });
  });

  it("is followed by the model's ideas when the connection returns", async () => {
    const { context, apiClient, readRecipes } = await createContext();
    apiClient.faults.failure = 'offline';
    await suggestRecipes(context);
    apiClient.faults.failure = undefined;

    await suggestRecipes(context);

    expect(listSources(await readRecipes())).toEqual(['model', 'model', 'model']);
  });
});

describe('a request in flight', () => {
  async function startSlowRequest(options) {
    const testContext = await createContext();
    testContext.apiClient.faults.delayMs = 30_000;
    const outcome = suggestRecipes(testContext.context, options);
    await vi.waitFor(() => expect(testContext.sendRequest).toHaveBeenCalled());
    return { ...testContext, outcome };
  }

  it('gives way to quick ideas, which are not counted', async () => {
    const { context, outcome, readRecipes, readRegenerationCount } =
      await startSlowRequest(REGENERATION);

    await suggestQuickRecipes(context, REGENERATION);

    expect(await outcome).toBe('cancelled');
    expect(listSources(await readRecipes())).toEqual(THREE_TEMPLATES);
    expect(await readRegenerationCount()).toBe(0);
  });

  it('writes nothing after Delete all data', async () => {
    const { context, outcome, readRows } = await startSlowRequest();

    await deleteAllData(context);
    await outcome;

    expect(await readRows(recipes)).toEqual([]);
  });

  it.each([
    ['reply', undefined],
    ['failure', 'offline'],
  ])('writes no %s to a request that starts during Delete all data', async (_title, failure) => {
    const { context, apiClient, readRows } = await createContext();
    apiClient.faults.failure = failure;

    await Promise.all([suggestRecipes(context), deleteAllData(context)]);

    expect(await readRows(recipeSets)).toEqual([]);
  });
});

it('keeps six sets and the saved recipes, however many sets are made', async () => {
  const { context, readRecipes, readRows } = await createContext();
  await suggestRecipes(context);
  const [savedRecipe] = await readRecipes();
  await toggleSavedRecipe(context, savedRecipe);

  for (let index = 0; index < 8; index += 1) await suggestQuickRecipes(context, REGENERATION);

  const rows = await readRows(recipes);
  expect(rows).toHaveLength(6 * 3 + 1);
  expect(rows).toContainEqual({ ...savedRecipe, saved: true });
});
