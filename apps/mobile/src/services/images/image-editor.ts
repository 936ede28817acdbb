import type { BoundingBox } from '@crisper/shared';

/** Both methods return the URI of a temporary JPEG. */
export interface ImageEditor {
  /** Makes the photo upright, at most 1280 px on its long edge and free of metadata. */
  preparePhoto(sourceUri: string): Promise<string>;
  /** Cuts out a square around `box`. */
  cropPhoto(sourceUri: string, box: BoundingBox): Promise<string>;
}
