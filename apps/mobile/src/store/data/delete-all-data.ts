import { replaceRecords } from '../../database/records';
import { createDefaultProfile } from '../../domain/profile';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { clearFlags } from '../flags';
import { showNotice } from '../notices';
import { resetNotifications, runReplacement } from './replace-data';

/** Runs every step even when one fails, and then rejects with the first failure. */
async function eraseRemainingData(context: AppContext): Promise<void> {
  const { photoStorage, fileTransfer } = context.services;
  const steps: (() => Promise<void>)[] = [
    () => clearFlags(context),
    () => resetNotifications(context),
    async () => photoStorage.deleteFiles(await photoStorage.listPaths()),
    () => fileTransfer.deleteCopies(),
    () => photoStorage.clearCaches(),
    // Last, because it needs free space.
    () => context.database.compact(),
  ];
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

/** Leaves only a default Profile. It rejects when anything may remain, and is safe to repeat. */
export function deleteAllData(context: AppContext): Promise<void> {
  return runReplacement(context, async () => {
    await commit(context, (connection, { now }) =>
      replaceRecords(connection, {
        profiles: [createDefaultProfile(context.services.createId(), now)],
      }),
    );
    await eraseRemainingData(context);
    showNotice(context, { message: 'All your data has been deleted' });
  });
}
