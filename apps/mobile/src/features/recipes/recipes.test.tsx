import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecipe } from '../../../../../dev/fixtures/recipes';
import { createFoodItem, createProfile } from '../../../../../dev/fixtures/records';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import {
  advanceTime,
  allowErrorLogs,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/render-app';
import { groceryEntries } from '../../database/schema';
import { startCooking } from '../../store/cooking/session';
import { updateProfile } from '../../store/profile';

const spinach = createFoodItem({ name: 'Spinach', daysLeft: 1 });
const carrots = createFoodItem({ name: 'Carrots', daysLeft: 8 });
const veganProfiles = [createProfile({ diets: ['vegan'] })];
const savedRecipe = createRecipe({ saved: true });

async function openRecipes(records, { faults = {}, url = '/recipes' } = {}) {
  const { services } = await createTestContext({ foodItems: [spinach, carrots], ...records });
  Object.assign(services.apiClient.faults, faults);
  const sendRequest = jest.spyOn(services.apiClient, 'suggestRecipes');
  const app = await launchApp(services, url);
  await flushUpdates();
  return { ...app, sendRequest };
}

function openFeaturedItem(item, records = {}) {
  const url = `/recipes?itemId=${item.id}`;
  return openRecipes({ foodItems: [item, spinach], ...records }, { url });
}

function openSavedRecipe(records = {}) {
  const allRecords = { foodItems: [spinach], recipes: [savedRecipe], ...records };
  return renderApp(allRecords, `/recipe/${savedRecipe.id}`);
}

const listCards = (name = /serves \d/) => screen.queryAllByRole('button', { name });

describe('the Recipes tab', () => {
  it('acceptance check 6: a vegan gets three vegan cards, and the sixth regeneration is refused', async () => {
    const foodItems = ['Chicken', 'Milk', 'Spinach'].map((name) => createFoodItem({ name }));
    const { sendRequest } = await openRecipes({ profiles: veganProfiles, foodItems });

    for (let index = 0; index < 6; index += 1) await pressControl('Regenerate');

    expect(listCards(/serves \d.*Vegan/)).toHaveLength(3);
    expect(listCards(/Uses .*(chicken|milk)/)).toHaveLength(0);
    expect(screen.getByText(/You've used today's 5 regenerations/)).toBeOnTheScreen();
    expect(sendRequest).toHaveBeenCalledTimes(1 + 5);
  });

  it('shows three ideas for an empty fridge', async () => {
    await openRecipes({ foodItems: [] });

    expect(listCards(/Uses cupboard staples/)).toHaveLength(3);
  });

  it('offers quick ideas while the model works', async () => {
    await openRecipes({}, { faults: { delayMs: 20_000 } });

    await pressControl('Show quick ideas');

    expect(listCards(/Pip's cookbook/)).toHaveLength(3);
  });

  it('shows labelled templates offline', async () => {
    await openRecipes({}, { faults: { failure: 'offline' } });

    expect(screen.getByText('New ideas need a connection')).toBeOnTheScreen();
    expect(listCards(/Pip's cookbook/)).toHaveLength(3);
  });

  it('does not repeat a failed request by itself', async () => {
    const app = await openRecipes({}, { faults: { failure: 'unavailable' } });

    await pressControl('Home', 'tab');
    await pressControl('Recipes', 'tab');
    await advanceTime(app, 60_000);

    expect(app.sendRequest).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a request whose reply cannot be stored', async () => {
    allowErrorLogs();
    const app = await openRecipes({}, { url: '/' });
    injectFailure(app.services, 0);

    await pressControl('Recipes', 'tab');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(app.sendRequest).toHaveBeenCalledTimes(1);
  });

  it('clears the error when Retry succeeds', async () => {
    const { services } = await openRecipes({}, { faults: { failure: 'offline' } });
    services.apiClient.faults.failure = undefined;

    await pressControl('Retry');

    expect(screen.queryByText('New ideas need a connection')).toBeNull();
    expect(listCards(/Pip's cookbook/)).toHaveLength(0);
  });

  it('requests ideas for a changed Profile only when the tab has focus again', async () => {
    const app = await openRecipes();
    await pressControl('Home', 'tab');

    await act(() => updateProfile(app.getContext(), { diets: ['vegan'] }));
    await flushUpdates();
    const countWhileAway = app.sendRequest.mock.calls.length;
    await pressControl('Recipes', 'tab');
    await flushUpdates();

    expect(countWhileAway).toBe(1);
    expect(listCards(/serves \d.*Vegan/)).toHaveLength(3);
  });

  it('builds ideas on a changed pick', async () => {
    const { sendRequest } = await openRecipes();

    await pressControl('Change items');
    await pressControl(/^Spinach/, 'checkbox');
    await pressControl('Get ideas');

    expect(sendRequest.mock.calls.map(([request]) => request.itemNames)).toEqual([
      ['Spinach', 'Carrots'],
      ['Carrots'],
    ]);
    expect(screen.getByText('4 of 5 left today')).toBeOnTheScreen();
  });

  it('counts a double tap on Regenerate once', async () => {
    const { sendRequest } = await openRecipes();
    const button = screen.getByRole('button', { name: 'Regenerate' });

    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await flushUpdates();

    expect(sendRequest).toHaveBeenCalledTimes(1 + 1);
    expect(screen.getByText('4 of 5 left today')).toBeOnTheScreen();
  });

  it('points to Settings when an avoided word rules out every recipe', async () => {
    await openRecipes({ profiles: [createProfile({ avoidedIngredients: ['the'] })] });

    expect(screen.getByText(/to avoid are: the\./)).toBeOnTheScreen();
  });
});

describe('a featured item', () => {
  it('leads the ideas', async () => {
    await openFeaturedItem(carrots);

    expect(screen.getByText('Featuring Carrots')).toBeOnTheScreen();
    expect(listCards()[0]).toHaveAccessibleName(/Uses carrots/);
  });

  it('is dropped when the tab is tapped later', async () => {
    await openFeaturedItem(carrots);

    await pressControl('Home', 'tab');
    await pressControl('Recipes', 'tab');

    expect(screen.getByText('Built on what needs using first')).toBeOnTheScreen();
  });

  it.each([
    ['was used', { name: 'Leeks', status: 'used' }, /no longer has the leeks/],
    ['is past its estimate', { name: 'Leeks', daysLeft: 0 }, /Check the leeks first/],
    ['is frozen', { name: 'Peas', frozenAt: TEST_TIME }, /Thaw the peas first/],
    ['looked spoiled', { name: 'Leeks', freshnessScore: 10 }, /signs of spoilage/],
    ['breaks the diet', { name: 'Milk' }, /Your diet rules out the milk/],
    ['is not food', { name: 'Bleach' }, /isn't food/],
    ['has unknown content', { name: 'Leftovers' }, /can't tell what's in the leftovers/],
    ['fits no recipe', { name: 'Durian' }, /no recipe for the durian/],
  ])('that %s gets a line above three ideas', async (_title, fields, expectedText) => {
    await openFeaturedItem(createFoodItem(fields), { profiles: veganProfiles });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listCards()).toHaveLength(3);
  });

  it('that is malformed gets a line above three ideas', async () => {
    await openRecipes({}, { url: '/recipes?itemId=%27%20or%201&itemId=2' });

    expect(screen.getByText(/no longer has that item/)).toBeOnTheScreen();
    expect(listCards()).toHaveLength(3);
  });

  it('can be discarded when it is unsafe', async () => {
    const app = await openFeaturedItem(createFoodItem({ name: 'Chicken', daysLeft: -1 }));

    await pressControl('Discard Chicken');

    expect(app.getContext().store.getState().activeItems).toEqual([spinach]);
  });
});

describe('the Recipe view', () => {
  it('scales the quantities with the servings', async () => {
    await openSavedRecipe();

    await pressControl('More servings');

    expect(screen.getByText('150 g')).toBeOnTheScreen();
  });

  it('adds the missing, unticked ingredients to the grocery list at the chosen servings', async () => {
    const app = await openSavedRecipe();

    await pressControl('More servings');
    await pressControl(/^tomatoes/, 'checkbox');
    await pressControl('Add missing to grocery list');

    const { database } = app.getContext();
    const entries = await database.read((connection) => connection.select().from(groceryEntries));
    expect(entries).toMatchObject([{ name: 'Eggs', quantity: '6', state: 'to_buy' }]);
  });

  it('warns about an item that has spoiled since', async () => {
    await openSavedRecipe({ foodItems: [{ ...spinach, freshnessScore: 5 }] });

    expect(screen.getByText('Replace the spinach before you cook')).toBeOnTheScreen();
  });

  it('names what a saved recipe has that the diet rules out', async () => {
    await openSavedRecipe({ profiles: veganProfiles });

    expect(screen.getByText('It has eggs.')).toBeOnTheScreen();
  });

  it('hides an unsaved recipe that the diet rules out', async () => {
    await openSavedRecipe({ profiles: veganProfiles, recipes: [{ ...savedRecipe, saved: false }] });

    expect(screen.getByText('This recipe is no longer here')).toBeOnTheScreen();
  });

  it.each([
    ['offers to resume the same recipe', savedRecipe, 'Resume cooking'],
    ['says that it would stop another recipe', createRecipe({ title: 'Dal' }), /stops.*Dal/],
  ])('%s', async (_title, recipeInProgress, expectedText) => {
    const app = await openSavedRecipe();

    await act(() => startCooking(app.getContext(), recipeInProgress, 2));
    await flushUpdates();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('saved recipes', () => {
  it('lists a recipe that was saved from its card', async () => {
    const app = await openRecipes();
    app.services.apiClient.replies.recipes = ['Supper', 'Lunch', 'Brunch'].map((title) =>
      createRecipe({ title }),
    );
    await pressControl('Regenerate');

    await pressControl('Save Lunch');
    await pressControl('Saved recipes');

    expect(listCards()).toHaveLength(1);
    expect(listCards()[0]).toHaveAccessibleName(/^Lunch/);
  });

  it('brings a removed recipe back with Undo', async () => {
    await renderApp({ recipes: [savedRecipe] }, '/saved-recipes');

    await pressControl(`Remove ${savedRecipe.title} from saved`);
    await pressControl('Undo');

    expect(listCards()).toHaveLength(1);
  });

  it('flags a recipe that the diet rules out', async () => {
    await renderApp({ profiles: veganProfiles, recipes: [savedRecipe] }, '/saved-recipes');

    expect(screen.getByText("Doesn't fit your diet")).toBeOnTheScreen();
  });
});
