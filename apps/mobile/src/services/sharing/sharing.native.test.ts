import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createExpoFileTransfer } from './expo-file-transfer';
import { createTextSharer } from './text-sharer';

// expo-file-system runs on the in-memory file system that it publishes for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileTransfer = createExpoFileTransfer();

async function shareFile(fileName, text) {
  await fileTransfer.shareFile(fileName, text);
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

/** Makes the picker copy a file into the cache, as the native module does. */
function mockPickedFile(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    copy.create({ intermediates: true });
    copy.write(text);
    return { canceled: false, assets: [{ uri: copy.uri, name: 'crisper.json' }] };
  });
  return copy;
}

it('shares text as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createTextSharer().shareText('• Bread');

  expect(share).toHaveBeenCalledWith({ message: '• Bread' });
});

it('shares a JSON file from the cache under the given name', async () => {
  await shareFile('crisper.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}exports/crisper.json`, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('replaces a shared file that has the same name', async () => {
  await shareFile('crisper.json', '{"first":true}');

  const file = await shareFile('crisper.json', '{}');

  expect(await file.text()).toBe('{}');
});

it('reads the size and the text of a picked file', async () => {
  mockPickedFile('"é"');

  const pickedFile = await fileTransfer.pickFile();

  expect([pickedFile?.byteCount, await pickedFile?.readText()]).toEqual([4, '"é"']);
});

it('returns undefined when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeUndefined();
});

it('deletes the copies of shared and picked files', async () => {
  const sharedCopy = await shareFile('crisper.json', '{}');
  const pickedCopy = mockPickedFile('{}');
  await fileTransfer.pickFile();

  await fileTransfer.deleteCopies();

  expect([sharedCopy.exists, pickedCopy.exists]).toEqual([false, false]);
});

it('accepts a deletion when there are no copies', async () => {
  await fileTransfer.deleteCopies();

  await expect(fileTransfer.deleteCopies()).resolves.toBeUndefined();
});
