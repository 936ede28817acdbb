import { findRecipeViolations, recipeResponseSchema } from '@crisper/shared';
import { describe, expect, it } from 'vitest';
import { readFailure, recordModelCalls, startTestApi } from '../../../../../dev/api/start-test-api';
import { respondWithReply } from '../../../../../dev/model-server/responders';

function createReplyRecipe({ ingredientNames = ['carrots', 'olive oil'], ...fields }) {
  return {
    usedItemNames: [],
    servings: 2,
    minutes: 20,
    ingredients: ingredientNames.map((name) => ({ name, qty: '100 g' })),
    steps: [{ text: 'Cook until tender.', timerSeconds: null }],
    ...fields,
  };
}

/** The model replies with `firstRecipe` and two plain vegan recipes. */
async function requestRecipes(firstRecipe, request = {}) {
  const api = await startTestApi();
  const recipes = [{ title: 'Supper', ...firstRecipe }, { title: 'Soup' }, { title: 'Salad' }];
  api.model.setResponder(respondWithReply({ recipes: recipes.map(createReplyRecipe) }));
  const response = await api.postRecipes(request);
  return recipeResponseSchema.parse(await response.json()).recipes;
}

async function recordRequest(request) {
  const api = await startTestApi();
  const modelCalls = recordModelCalls(api.model);
  await api.postRecipes(request);
  return modelCalls[0];
}

const getSources = (recipes) => recipes.map((recipe) => recipe.source);

describe('POST /recipes', () => {
  it('returns the three recipes of the model', async () => {
    const recipes = await requestRecipes({});

    expect(recipes).toMatchObject([
      { title: 'Supper', source: 'model' },
      { title: 'Soup', source: 'model' },
      { title: 'Salad', source: 'model' },
    ]);
  });

  it.each([
    [
      'is tagged vegan and lists honey',
      { dietTags: ['vegan'], ingredientNames: ['honey'] },
      { diets: ['vegan'] },
    ],
    ['adds bacon in a step', { steps: [{ text: 'Top with bacon.' }] }, { diets: ['vegetarian'] }],
    [
      'has a member of an avoided group',
      { ingredientNames: ['walnuts'] },
      { avoidedIngredients: ['nuts'] },
    ],
    ['lists bleach', { ingredientNames: ['bleach'] }, {}],
    ['repeats the title of another', { title: 'SOUP!' }, {}],
    ['repeats a previous title', {}, { previousTitles: ['supper'] }],
  ])('replaces a recipe that %s with a template', async (_title, recipe, fields) => {
    const request = { diets: [], ...fields };

    const recipes = await requestRecipes(recipe, request);

    expect(getSources(recipes)).toEqual(['model', 'model', 'template']);
    expect(recipes.flatMap((suggestion) => findRecipeViolations(suggestion, request))).toEqual([]);
  });

  it('keeps a vegan recipe whose ingredients only sound like animal products', async () => {
    const ingredientNames = ['eggplant', 'oat milk', 'peanut butter'];

    const recipes = await requestRecipes({ ingredientNames }, { diets: ['vegan'] });

    expect(getSources(recipes)).toEqual(['model', 'model', 'model']);
  });

  it('derives the diet tags from the ingredients', async () => {
    const [recipe] = await requestRecipes({ dietTags: ['vegan'], ingredientNames: ['butter'] });

    expect(recipe.dietTags).toEqual(['vegetarian', 'gluten_free']);
  });

  it('takes a missing timer from the text of the step', async () => {
    const steps = [
      { text: 'Bake for 35 to 40 minutes.', timerSeconds: null },
      { text: 'Rest for 2 minutes.', timerSeconds: 90 },
      { text: 'Serve.', timerSeconds: 0 },
    ];

    const [recipe] = await requestRecipes({ steps });

    expect(recipe.steps.map((step) => step.timerSeconds)).toEqual([2100, 90, undefined]);
  });

  it('puts the recipe for the featured item first', async () => {
    const recipes = await requestRecipes({ ingredientNames: ['rice'] }, { itemNames: ['Carrots'] });

    expect(recipes.map((recipe) => recipe.title)).toEqual(['Soup', 'Supper', 'Salad']);
  });

  it('leads with a template when the model ignores the featured item', async () => {
    const [recipe] = await requestRecipes({}, { itemNames: ['Spinach'] });

    expect(recipe).toMatchObject({ source: 'template', usedItemNames: ['Spinach'] });
  });

  it.each([
    ['is an ingredient under a synonym', 'Zucchini', ['courgettes'], [], true],
    ['is claimed and listed with a qualifier', 'Leeks', ['young leeks'], ['leeks'], true],
    ['is claimed but not listed', 'Leeks', [], ['Leeks'], false],
    ['only shares a word with an ingredient', 'Milk', ['oat milk'], [], false],
  ])('decides whether an item that %s is used', async (_title, itemName, names, claims, isUsed) => {
    const replyRecipe = { ingredientNames: ['rice', ...names], usedItemNames: claims };

    const [recipe] = await requestRecipes(replyRecipe, { itemNames: ['rice', itemName] });

    expect(recipe.usedItemNames).toEqual(isUsed ? ['rice', itemName] : ['rice']);
  });

  it('omits used items that are not in the request', async () => {
    const [recipe] = await requestRecipes({ usedItemNames: ['carrots'] });

    expect(recipe.usedItemNames).toEqual([]);
  });

  it('does not offer the model an item that breaks the restrictions', async () => {
    const request = { itemNames: ['chicken', 'bleach', 'leeks'], diets: ['vegan'] };

    const modelCall = await recordRequest(request);

    expect(JSON.parse(modelCall.userText).itemNames).toEqual(['leeks']);
  });

  it('keeps the text of the request out of the instructions', async () => {
    const texts = {
      itemNames: ['kohlrabi'],
      avoidedIngredients: ['okra'],
      previousTitles: ['Borscht'],
    };

    const modelCall = await recordRequest(texts);

    expect(JSON.parse(modelCall.userText)).toMatchObject(texts);
    expect(modelCall.instructions).not.toMatch(/kohlrabi|okra|borscht/i);
  });

  it("instructs the model in the household's diets and cooking style only", async () => {
    const modelCall = await recordRequest({ diets: ['gluten_free'], cookingStyle: 'batch' });

    expect(modelCall.instructions).toMatch(/Batch:.*Gluten-free:/s);
    expect(modelCall.instructions).not.toMatch(/Quick:|Vegan:/);
  });
});

describe('POST /recipes with a bad request', () => {
  const createHeaders = (contentType) => ({ headers: { 'Content-Type': contentType } });

  it.each([
    ['malformed JSON', '400 invalid_request', {}, { body: '{"itemNames": [' }],
    ['an empty body', '400 invalid_request', {}, { body: '' }],
    ['an unknown diet', '400 invalid_request', { diets: ['keto'] }, {}],
    ['six items', '400 invalid_request', { itemNames: [...'abcdef'] }, {}],
    ['over 32 KB', '413 payload_too_large', { padding: 'a'.repeat(33 * 1024) }, {}],
    ['plain text', '415 unsupported_media_type', {}, createHeaders('text/plain')],
    [
      'Latin-1',
      '415 unsupported_media_type',
      {},
      createHeaders('application/json; charset=latin1'),
    ],
  ])(
    'answers %s with %s and serves the next request',
    async (_title, expectedFailure, fields, init) => {
      const api = await startTestApi({ MODEL_CONCURRENCY: '1', MODEL_QUEUE_SIZE: '0' });

      const response = await api.postRecipes(fields, init);

      expect(await readFailure(response)).toBe(expectedFailure);
      expect((await api.postRecipes()).status).toBe(200);
    },
  );

  it('refuses with the cause when avoidedIngredients rules out every recipe', async () => {
    const api = await startTestApi();
    const recipe = createReplyRecipe({ title: 'The supper' });
    api.model.setResponder(respondWithReply({ recipes: [recipe, recipe, recipe] }));

    const response = await api.postRecipes({ avoidedIngredients: ['the'] });

    expect((await response.json()).error).toEqual({
      code: 'model_refusal',
      message: expect.stringContaining('avoidedIngredients'),
    });
  });

  it('names the invalid field', async () => {
    const api = await startTestApi();

    const response = await api.postRecipes({ householdSize: 11 });

    expect((await response.json()).error.message).toContain('householdSize');
  });
});
