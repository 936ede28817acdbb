import { MAX_PHOTO_EDGE_PIXELS, type BoundingBox, type DetectedItem } from '@crisper/shared';

export interface Size {
  width: number;
  height: number;
}

interface PixelRectangle extends Size {
  originX: number;
  originY: number;
}

interface PhotoLocation {
  photoPath: string;
  box: BoundingBox;
}

/** The margin around a food, as a factor on the longer side of its box. */
const CROP_PADDING_FACTOR = 1.12;
/** A fraction of the photo's long edge. A smaller crop would be a blur in Item Detail's header. */
const MIN_CROP_EDGE_FRACTION = 0.15;
/** A tall carton or a long cucumber is cut off at its ends before its neighbours fill the crop. */
const MAX_CROP_TO_SHORT_SIDE_RATIO = 2;

/** Reduces `photo` to the upload limit on its long edge, and never enlarges it. */
export function getUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Undefined when the model gave no box, or did not say which of several photos it is on. */
export function locateDetection(
  detection: DetectedItem | null,
  photoPaths: string[],
): PhotoLocation | undefined {
  if (!detection?.boundingBox) return undefined;
  if (detection.photoIndex === undefined && photoPaths.length > 1) return undefined;
  const photoPath = photoPaths[detection.photoIndex ?? 0];
  return photoPath === undefined ? undefined : { photoPath, box: detection.boundingBox };
}

/** Returns the part of `photo` that has the size `window` and is nearest to being centred on `box`. */
export function centreWindowOnBox(box: BoundingBox, photo: Size, window: Size): PixelRectangle {
  const getOrigin = (centreFraction: number, photoLength: number, windowLength: number): number =>
    Math.round(
      Math.max(
        0,
        Math.min(centreFraction * photoLength - windowLength / 2, photoLength - windowLength),
      ),
    );
  return {
    ...window,
    originX: getOrigin(box.x + box.width / 2, photo.width, window.width),
    originY: getOrigin(box.y + box.height / 2, photo.height, window.height),
  };
}

/** Returns a square around `box`, in whole pixels, that lies within `photo`. */
export function getCropRectangle(box: BoundingBox, photo: Size): PixelRectangle {
  const boxSides = [box.width * photo.width, box.height * photo.height];
  const preferredEdge = Math.min(
    Math.max(...boxSides) * CROP_PADDING_FACTOR,
    Math.min(...boxSides) * MAX_CROP_TO_SHORT_SIDE_RATIO,
  );
  const minEdge = Math.ceil(Math.max(photo.width, photo.height) * MIN_CROP_EDGE_FRACTION);
  const edge = Math.round(Math.min(Math.max(preferredEdge, minEdge), photo.width, photo.height));
  return centreWindowOnBox(box, photo, { width: edge, height: edge });
}
