import type { FileTransfer, TextSharer } from '../../apps/mobile/src/services/sharing/sharing';

export interface FakeTextSharer extends TextSharer {
  sharedTexts: string[];
}

export function createFakeTextSharer(): FakeTextSharer {
  const sharedTexts: string[] = [];
  return { sharedTexts, shareText: async (text) => void sharedTexts.push(text) };
}

export interface FakeFileTransfer extends FileTransfer {
  /** The app's own copy of the last shared file. */
  sharedFile: { fileName: string; text: string } | undefined;
  /** The content of the file that the user picks. Undefined cancels the picker. */
  textToPick: string | undefined;
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const transfer: FakeFileTransfer = {
    sharedFile: undefined,
    textToPick: undefined,
    async shareFile(fileName, text) {
      transfer.sharedFile = { fileName, text };
    },
    async pickFile() {
      const text = transfer.textToPick;
      return text === undefined
        ? undefined
        : { byteCount: text.length, readText: async () => text };
    },
    async deleteCopies() {
      transfer.sharedFile = undefined;
    },
  };
  return transfer;
}
