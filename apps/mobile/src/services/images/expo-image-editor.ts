import { MAX_PHOTO_EDGE_PIXELS } from '@crisper/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageEditor } from './image-editor';

export function createExpoImageEditor(): ImageEditor {
  const saveOptions = { format: SaveFormat.JPEG, compress: 0.7 };
  return {
    async preparePhoto(sourceUri) {
      const context = ImageManipulator.manipulate(sourceUri);
      const { width, height } = await context.renderAsync();
      const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
      const image = await context.resize({ width: Math.round(width * scale) }).renderAsync();
      return (await image.saveAsync(saveOptions)).uri;
    },
    async cropPhoto(sourceUri, box) {
      const context = ImageManipulator.manipulate(sourceUri);
      const { width, height } = await context.renderAsync();
      const image = await context
        .crop({
          originX: Math.floor(box.x * width),
          originY: Math.floor(box.y * height),
          width: Math.floor(box.width * width),
          height: Math.floor(box.height * height),
        })
        .renderAsync();
      return (await image.saveAsync(saveOptions)).uri;
    },
  };
}
