import type { PhotoStorage } from '../../../apps/mobile/src/services/images/photo-storage';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

/** Keeps the files in the Cache API, so that they survive a reload as the database does. */
export async function openBrowserPhotoStorage(): Promise<PhotoStorage> {
  const cache = await caches.open('photos');
  const files = new Map<string, { blob: Blob; uri: string }>();

  function addFile(path: string, blob: Blob): void {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`No file at path "${path}".`);
    return file.blob;
  }

  async function saveFile(sourceUri: string, path: string): Promise<void> {
    const blob = await (await fetch(sourceUri)).blob();
    await cache.put(`/${path}`, new Response(blob));
    addFile(path, blob);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) addFile(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    getUri: (path) => files.get(path)?.uri ?? '',
    createUploadPart: getBlob,
    saveFile,
    readBase64: async (path) => (await readDataUrl(getBlob(path))).replace(/^.*,/, ''),
    writeBase64: (path, base64) => saveFile(`data:image/jpeg;base64,${base64}`, path),
    listPaths: async () => [...files.keys()],
    async deleteFiles(paths) {
      for (const path of paths) {
        await cache.delete(`/${path}`);
        files.delete(path);
      }
    },
    clearCaches: async () => undefined,
  };
}
