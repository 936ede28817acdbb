import { describe, expect, it, vi } from 'vitest';
import { createFakeServices } from '../../../../../dev/fakes/fake-services';
import {
  createStockedContext,
  exportFile,
  loadUserData,
} from '../../../../../dev/testing/user-data';
import { MAX_EXPORT_BYTE_COUNT } from '../../database/export-file/export-file';
import { createAppContext } from '../create-app-context';
import { pickExportFile, restoreData } from './restore-data';

describe('pickExportFile', () => {
  async function pickFile(pickedFile) {
    const context = await createStockedContext([]);
    context.services.fileTransfer.pickFile = async () => pickedFile;
    return pickExportFile(context);
  }

  it('returns undefined when the user cancels', async () => {
    expect(await pickFile(undefined)).toBeUndefined();
  });

  it('refuses an oversized file without reading it', async () => {
    const readText = vi.fn();

    const result = await pickFile({ byteCount: MAX_EXPORT_BYTE_COUNT + 1, readText });

    expect(result).toEqual({ ok: false, refusal: { cause: 'too_large' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a file that cannot be read as text', async () => {
    const readText = () => Promise.reject(new Error('Unknown text encoding.'));

    const result = await pickFile({ byteCount: 1, readText });

    expect(result).toEqual({ ok: false, refusal: { cause: 'unreadable' } });
  });
});

describe('restoreData', () => {
  async function arrangeRestore() {
    const source = await createStockedContext(['Kale', 'Milk']);
    return {
      file: await exportFile(source),
      expectedData: await loadUserData(source),
      context: await createStockedContext(['Ham']),
    };
  }

  it('replaces the existing data', async () => {
    const { context, file, expectedData } = await arrangeRestore();

    await restoreData(context, file);

    expect(await loadUserData(context)).toEqual(expectedData);
  });

  it("deletes the replaced data's crops", async () => {
    const { context, file } = await arrangeRestore();

    await restoreData(context, file);

    expect(await context.services.photoStorage.listPaths()).not.toContain('Ham.jpg');
  });

  it('finishes onboarding on a new phone', async () => {
    const { file } = await arrangeRestore();
    const context = await createAppContext(await createFakeServices());

    await restoreData(context, file);

    expect(context.store.getState()).toMatchObject({
      profile: { householdSize: 4 },
      flags: ['onboarding_done'],
    });
  });

  it('gives the same result when it is called twice at once', async () => {
    const { context, file, expectedData } = await arrangeRestore();

    await Promise.all([restoreData(context, file), restoreData(context, file)]);

    expect(await loadUserData(context)).toEqual(expectedData);
    expect(context.services.photoStorage.files.size).toBe(2);
  });
});
