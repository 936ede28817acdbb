import type { PhotoStorage } from '../../apps/mobile/src/services/images/photo-storage';

export interface FakePhotoStorage extends PhotoStorage {
  /** Base64 content by path. A saved file contains its source URI. */
  files: Map<string, string>;
  directoryUri: string;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const files = new Map<string, string>();
  const storage: FakePhotoStorage = {
    files,
    directoryUri: 'file:///documents/photos',
    getUri: (path) => `${storage.directoryUri}/${path}`,
    createUploadPart: (path) => ({ uri: storage.getUri(path), name: path, type: 'image/jpeg' }),
    async saveFile(sourceUri, path) {
      files.set(path, btoa(sourceUri));
    },
    async readBase64(path) {
      const base64 = files.get(path);
      if (base64 === undefined) throw new Error(`No file at path "${path}".`);
      return base64;
    },
    async writeBase64(path, base64) {
      files.set(path, base64);
    },
    listPaths: async () => [...files.keys()],
    async deleteFiles(paths) {
      for (const path of paths) files.delete(path);
    },
    clearCaches: async () => undefined,
  };
  return storage;
}
