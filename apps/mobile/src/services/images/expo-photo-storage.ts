import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoStorage } from './photo-storage';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, within the cache. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createExpoPhotoStorage(): PhotoStorage {
  const directory = new Directory(Paths.document, 'photos');
  const getFile = (path: string): File => new File(directory, path);

  function prepareFile(path: string): File {
    directory.create({ idempotent: true });
    return getFile(path);
  }

  // The methods are async so that an error of a synchronous library call becomes a rejection.
  return {
    getUri: (path) => getFile(path).uri,
    createUploadPart: (path) => ({ uri: getFile(path).uri, name: path, type: 'image/jpeg' }),
    saveFile: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path)),
    readBase64: async (path) => getFile(path).base64(),
    writeBase64: async (path, base64) => prepareFile(path).write(base64, { encoding: 'base64' }),
    listPaths: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    async deleteFiles(paths) {
      for (const path of paths) deleteIfPresent(getFile(path));
    },
    async clearCaches() {
      for (const name of TEMPORARY_DIRECTORY_NAMES) {
        deleteIfPresent(new Directory(Paths.cache, name));
      }
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
    },
  };
}
