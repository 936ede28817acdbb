import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer, TextSharer } from '../../../apps/mobile/src/services/sharing/sharing';

/** Shows the text in a dialog, in place of the share sheet. */
export function createBrowserTextSharer(): TextSharer {
  return { shareText: async (text) => window.alert(text) };
}

/** Downloads the file, in place of the share sheet. */
export function createBrowserFileTransfer(): FileTransfer {
  return {
    async shareFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
    },
    async pickFile() {
      const file = (await getDocumentAsync()).assets?.[0]?.file;
      return file && { byteCount: file.size, readText: () => file.text() };
    },
    deleteCopies: async () => undefined,
  };
}
