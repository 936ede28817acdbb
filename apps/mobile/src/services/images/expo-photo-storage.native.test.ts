import { Directory, File, Paths } from 'expo-file-system';
import { createExpoPhotoStorage } from './expo-photo-storage';

// jest-expo backs expo-file-system with the library's in-memory file system.
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: async () => true, clearDiskCache: async () => true },
}));

function createTemporaryFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'temporary.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write('jpeg');
  return file;
}

afterEach(() => {
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) directory.delete();
});

it('lists nothing on a fresh installation', async () => {
  expect(await createExpoPhotoStorage().listPaths()).toEqual([]);
});

it('lists a saved file by its relative path', async () => {
  const storage = createExpoPhotoStorage();

  await storage.saveFile(createTemporaryFile('ImageManipulator').uri, 'a.jpg');

  expect(await storage.listPaths()).toEqual(['a.jpg']);
});

it('reads the bytes that it wrote', async () => {
  const storage = createExpoPhotoStorage();

  await storage.writeBase64('a.jpg', '/9j/4AA=');

  expect(await storage.readBase64('a.jpg')).toBe('/9j/4AA=');
});

it('builds the upload part that React Native expects', () => {
  expect(createExpoPhotoStorage().createUploadPart('a.jpg')).toEqual({
    uri: `${Paths.document.uri}photos/a.jpg`,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('deletes files, and ignores one that is missing', async () => {
  const storage = createExpoPhotoStorage();
  await storage.writeBase64('a.jpg', 'AA==');

  await storage.deleteFiles(['missing.jpg', 'a.jpg']);

  expect(await storage.listPaths()).toEqual([]);
});

it.each(['Camera', 'ImagePicker', 'ImageManipulator'])('clears the %s cache', async (name) => {
  const file = createTemporaryFile(name);

  await createExpoPhotoStorage().clearCaches();

  expect(file.exists).toBe(false);
});

it('finds a crop after the document directory has moved', async () => {
  await createExpoPhotoStorage().writeBase64('a.jpg', '/9j/4AA=');
  const movedDirectory = new Directory('file:///moved/');
  movedDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const uri = createExpoPhotoStorage().getUri('a.jpg');

  expect(await new File(uri).base64()).toBe('/9j/4AA=');
});
