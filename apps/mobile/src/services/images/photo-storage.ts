/** A file in a multipart request. React Native uploads from a URI; a browser needs a Blob. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/**
 * The JPEGs that outlive a launch, in one directory. Records hold a relative `path`, because the
 * absolute location changes when iOS updates the app.
 */
export interface PhotoStorage {
  getUri(path: string): string;
  createUploadPart(path: string): UploadPart;
  /** Copies a temporary file into the storage. */
  saveFile(sourceUri: string, path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  listPaths(): Promise<string[]>;
  /** Ignores a path that has no file. */
  deleteFiles(paths: string[]): Promise<void>;
  /** Deletes the temporary files of the camera, the picker and the editor, and the image caches. */
  clearCaches(): Promise<void>;
}
