import { expect, it } from 'vitest';
import { createRunningTimer, createSession } from '../../../../../dev/fixtures/cooking';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import { foodItems } from '../../database/schema';
import { resolveItems } from '../items';
import { undoNotice } from '../notices';
import { finishCooking } from './finish';
import { loadCookingSession } from './session';

async function arrangeCooking() {
  const [spinach, tomatoes] = ['Spinach', 'Tomatoes'].map((name) => createFoodItem({ name }));
  const session = createSession({ stepIndex: 3, timers: [createRunningTimer(2, 60)] });
  const context = await createTestContext({
    foodItems: [spinach, tomatoes],
    cookingSessions: [session],
  });
  return {
    context,
    spinach,
    finish: (hasLeftovers = true) =>
      finishCooking(context, session.id, { usedItemIds: [spinach.id], hasLeftovers }),
    loadState: () =>
      context.database.read(async (connection) => ({
        session: await loadCookingSession(connection),
        items: await connection.select().from(foodItems),
      })),
  };
}

it('marks only the ticked items as used in Cooking Mode', async () => {
  const { finish, loadState } = await arrangeCooking();

  await finish(false);

  expect((await loadState()).items).toMatchObject([
    { name: 'Spinach', status: 'used', usedInCookingMode: true },
    { name: 'Tomatoes', status: 'active', usedInCookingMode: false },
  ]);
});

it('adds the leftovers with 3 days and no score', async () => {
  const { finish, loadState } = await arrangeCooking();

  await finish();

  expect((await loadState()).items.at(-1)).toMatchObject({
    name: 'Spinach and tomato frittata leftovers',
    category: 'leftovers',
    estimatedExpiry: '2027-01-13',
    freshnessScore: null,
  });
});

it('leaves an item that was discarded in the meantime as it is', async () => {
  const { context, spinach, finish, loadState } = await arrangeCooking();
  await resolveItems(context, [spinach.id], 'discarded');

  await finish();

  expect((await loadState()).items[0].status).toBe('discarded');
});

it('adds the leftovers once on a double tap', async () => {
  const { finish, loadState } = await arrangeCooking();

  await Promise.all([finish(), finish()]);

  const { items } = await loadState();
  expect(items.filter(({ category }) => category === 'leftovers')).toHaveLength(1);
});

it('restores the items and the session on Undo', async () => {
  const { context, finish, loadState } = await arrangeCooking();
  const stateBefore = await loadState();
  await finish();

  await undoNotice(context);

  expect(await loadState()).toEqual(stateBefore);
});

// The writes are BEGIN, the session, the items, the leftovers and COMMIT.
const WRITE_INDEXES = [0, 1, 2, 3, 4];

it.each(WRITE_INDEXES)('changes nothing when write %i fails', async (writeIndex) => {
  const { context, finish, loadState } = await arrangeCooking();
  const stateBefore = await loadState();
  injectFailure(context.services, writeIndex);

  await expect(finish()).rejects.toThrow();

  expect(await loadState()).toEqual(stateBefore);
});

it('makes no write beyond those that are tested for failure', async () => {
  const { context, finish } = await arrangeCooking();
  const failure = injectFailure(context.services, WRITE_INDEXES.length);

  await finish();

  expect(failure.wasTriggered).toBe(false);
});
