import { describe, expect, it } from 'vitest';
import { createRunningTimer, createSession } from '../../../../../dev/fixtures/cooking';
import { createRecipe } from '../../../../../dev/fixtures/recipes';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { undoNotice } from '../notices';
import { goToStep, loadCookingSession, startCooking, stopCooking } from './session';

const loadSession = (context) => context.database.read(loadCookingSession);

async function createContextWithSession() {
  const session = createSession({ stepIndex: 2, timers: [createRunningTimer(1, 60)] });
  return { session, context: await createTestContext({ cookingSessions: [session] }) };
}

describe('startCooking', () => {
  it('scales the ingredients to the chosen servings', async () => {
    const context = await createTestContext();

    await startCooking(context, createRecipe({ servings: 2 }), 4);

    expect((await loadSession(context)).ingredients[0]).toEqual({ name: 'spinach', qty: '200 g' });
  });

  it('keeps the step and the timers of the recipe being cooked', async () => {
    const { context, session } = await createContextWithSession();

    await startCooking(context, createRecipe({ id: session.recipeId }), session.servings);

    expect(await loadSession(context)).toEqual(session);
  });

  it('replaces the session of another recipe', async () => {
    const { context } = await createContextWithSession();

    await startCooking(context, createRecipe({ title: 'Soup' }), 2);

    expect(await loadSession(context)).toMatchObject({ title: 'Soup', stepIndex: 0, timers: [] });
  });

  it('restores the replaced session on Undo', async () => {
    const { context, session } = await createContextWithSession();
    await startCooking(context, createRecipe({ title: 'Soup' }), 2);

    await undoNotice(context);

    expect(await loadSession(context)).toEqual(session);
  });

  it('withdraws the Undo of an earlier stop, which would replace the new session', async () => {
    const { context, session } = await createContextWithSession();
    await stopCooking(context, session.id);
    await startCooking(context, createRecipe({ title: 'Soup' }), 2);

    await undoNotice(context);

    expect((await loadSession(context)).title).toBe('Soup');
  });
});

it.each([-1, 4])('ignores the step index %i, which is out of range', async (stepIndex) => {
  const { context, session } = await createContextWithSession();

  await goToStep(context, stepIndex);

  expect((await loadSession(context)).stepIndex).toBe(session.stepIndex);
});

it('dismisses the finished timer of the step that is left, and no other', async () => {
  const timers = [createRunningTimer(1, 0, 60), createRunningTimer(2, 0, 360)];
  const context = await createTestContext({
    cookingSessions: [createSession({ stepIndex: 2, timers })],
  });

  await goToStep(context, 3);

  expect((await loadSession(context)).timers).toEqual([timers[0]]);
});

it('restores a stopped session with its timers on Undo', async () => {
  const { context, session } = await createContextWithSession();
  await stopCooking(context, session.id);

  await undoNotice(context);

  expect(await loadSession(context)).toEqual(session);
});
