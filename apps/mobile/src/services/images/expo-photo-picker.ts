import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from './photo-picker';

/** The system picker needs no permission: the app receives only the chosen photos. */
export function createExpoPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      // Some Android pickers ignore selectionLimit.
      return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
    },
  };
}
