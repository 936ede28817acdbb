import { Asset } from 'expo-asset';

/** Returns a URI of the demo fridge that the image editor can read. */
export async function loadDemoPhotoUri(): Promise<string> {
  const asset = await Asset.fromModule(require('../fixtures/demo-fridge.jpg')).downloadAsync();
  return asset.localUri ?? asset.uri;
}
