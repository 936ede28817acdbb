import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileTransfer } from './sharing';

const SHARED_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

export function createExpoFileTransfer(): FileTransfer {
  return {
    // The copy outlives this call: on Android the receiving app reads it after the sheet closes.
    async shareFile(fileName, text) {
      deleteCacheDirectory(SHARED_DIRECTORY_NAME);
      const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async pickFile() {
      deleteCacheDirectory(PICKED_DIRECTORY_NAME);
      // No type filter: messaging and storage apps label a JSON file with various MIME types.
      const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
      if (!asset) return undefined;
      const file = new File(asset.uri);
      // `asset.size` is missing when an Android document provider does not report it.
      return { byteCount: file.size, readText: () => file.text() };
    },
    async deleteCopies() {
      deleteCacheDirectory(SHARED_DIRECTORY_NAME);
      deleteCacheDirectory(PICKED_DIRECTORY_NAME);
    },
  };
}
