export interface TextSharer {
  /** Opens the share sheet. */
  shareText(text: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Writes a JSON file to the cache and opens the share sheet for it. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Returns undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Deletes the app's own copies of shared and picked files. */
  deleteCopies(): Promise<void>;
}
