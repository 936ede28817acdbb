import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { getCropRectangle, getUploadSize, type Size } from '../../domain/scan/photo-geometry';
import type { ImageEditor } from './image-editor';

const UPLOAD_QUALITY = 0.7;
/** Higher, because a crop is compressed for the second time and is shown enlarged. */
const CROP_QUALITY = 0.85;

type Edit = (context: ImageManipulatorContext, uprightSize: Size) => ImageManipulatorContext;

/** Loading applies the EXIF orientation, and saving encodes the pixels without the metadata. */
async function editImage(sourceUri: string, quality: number, applyEdit: Edit): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded 12 MP photo holds 48 MB of native memory, which must not wait for garbage collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const { width, height } = original;
    const edited = await applyEdit(context, { width, height }).renderAsync();
    nativeObjects.push(edited);
    return (await edited.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export function createExpoImageEditor(): ImageEditor {
  return {
    preparePhoto: (sourceUri) =>
      editImage(sourceUri, UPLOAD_QUALITY, (context, size) => context.resize(getUploadSize(size))),
    cropPhoto: (sourceUri, box) =>
      editImage(sourceUri, CROP_QUALITY, (context, size) =>
        context.crop(getCropRectangle(box, size)),
      ),
  };
}
