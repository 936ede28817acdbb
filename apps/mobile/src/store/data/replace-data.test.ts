import { describe, expect, it } from 'vitest';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import {
  createStockedContext,
  exportFile,
  loadUserData,
} from '../../../../../dev/testing/user-data';
import { resolveItems } from '../items';
import { isFullDiskError } from '../notices';
import { runRequest } from '../requests';
import { deleteAllData } from './delete-all-data';
import { restoreData } from './restore-data';

const TIMER_PAYLOAD = { title: "Time's up", body: 'Ham soup', subject: { kind: 'timer' } };

async function restoreOtherData(context) {
  await restoreData(context, await exportFile(await createStockedContext(['Kale', 'Milk'])));
}

/** Runs `action` on new data once for each of its writes and file operations, failing that one. */
async function* runWithEachFailure(action) {
  for (let operationIndex = 0; ; operationIndex += 1) {
    const context = await createStockedContext(['Ham', 'Eggs']);
    await context.services.notifier.schedule('timer', TEST_TIME + 1, TIMER_PAYLOAD);
    const oldData = await loadUserData(context);
    const failure = injectFailure(context.services, operationIndex);
    const error = await action(context).catch((reason) => reason);
    failure.remove();
    if (!failure.wasTriggered) {
      expect(operationIndex).toBeGreaterThan(15);
      return;
    }
    yield { context, oldData, error };
  }
}

describe.each([
  ['restoreData', restoreOtherData],
  ['deleteAllData', deleteAllData],
])('%s', (_name, replaceData) => {
  it('cancels a request in flight', async () => {
    const context = await createStockedContext(['Ham']);
    const request = runRequest(
      context,
      'recipes',
      (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve)),
    );

    await replaceData(context);

    expect(await request).toEqual({ ok: false, failure: 'cancelled' });
  });

  it('withdraws Undo', async () => {
    const context = await createStockedContext(['Ham']);
    await resolveItems(context, [context.store.getState().activeItems[0].id], 'used');

    await replaceData(context);

    expect(context.store.getState().notice?.undo).toBeUndefined();
  });

  it('cancels pending notifications and dismisses delivered ones', async () => {
    const context = await createStockedContext(['Ham']);
    const { notifier } = context.services;
    await notifier.schedule('delivered', TEST_TIME, TIMER_PAYLOAD);
    await notifier.schedule('pending', TEST_TIME + 1, TIMER_PAYLOAD);
    notifier.deliverDue(TEST_TIME);

    await replaceData(context);

    expect(notifier).toMatchObject({ pending: [], delivered: [] });
  });
});

describe('a full disk during restoreData', () => {
  it('leaves the old data when it rejects, and the new data otherwise', async () => {
    const source = await createStockedContext(['Kale', 'Milk']);
    const file = await exportFile(source);
    const newData = await loadUserData(source);

    for await (const run of runWithEachFailure((context) => restoreData(context, file))) {
      expect(await loadUserData(run.context)).toEqual(run.error ? run.oldData : newData);
    }
  });

  it('keeps the notifications and leaves no new file when it rejects', async () => {
    for await (const { context, error } of runWithEachFailure(restoreOtherData)) {
      if (!error) continue;
      expect(context.services.notifier.pending).toHaveLength(1);
      expect(await context.services.photoStorage.listPaths()).toEqual(['Ham.jpg', 'Eggs.jpg']);
    }
  });
});

describe('a full disk during deleteAllData', () => {
  it('leaves the old data with its notifications, or neither', async () => {
    for await (const { context, oldData } of runWithEachFailure(deleteAllData)) {
      const data = await loadUserData(context);
      if (context.services.notifier.pending.length > 0) expect(data).toEqual(oldData);
      else expect(Object.values(data).flat()).toEqual([expect.objectContaining({ diets: [] })]);
    }
  });

  it('is always reported', async () => {
    for await (const { error } of runWithEachFailure(deleteAllData)) {
      expect(isFullDiskError(error)).toBe(true);
    }
  });

  it('leaves no file after a second attempt', async () => {
    for await (const { context } of runWithEachFailure(deleteAllData)) {
      await deleteAllData(context);

      expect(await context.services.photoStorage.listPaths()).toEqual([]);
    }
  });
});
