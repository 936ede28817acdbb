import { MAX_PHOTO_EDGE_PIXELS } from '@crisper/shared';
import sharp, { type SharpOptions } from 'sharp';
import { ApiError } from '../../common/api-error';
import { MAX_PHOTO_MEGAPIXELS } from '../../common/limits';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Vision encoders need at least one whole patch in each direction. */
const MIN_PHOTO_EDGE_PIXELS = 32;

const DECODER_OPTIONS: SharpOptions = {
  // Some cameras write JPEGs that decode with harmless warnings, on which sharp fails by default.
  failOn: 'error',
  // Applying a colour profile doubles the CPU time, for a small change in saturation.
  ignoreIcc: true,
  // `preparePhoto` checks the dimensions itself, to tell an oversized photo from a damaged one.
  limitInputPixels: false,
};

// No photo is read twice, so the cache would only keep photos in memory.
sharp.cache(false);

/** Validates an upload and returns it upright, reduced and without metadata, all in memory. */
export async function preparePhoto(upload: Buffer, photoIndex: number): Promise<Buffer> {
  const field = `photos.${photoIndex}`;
  const rejectDamagedPhoto = (): never => {
    throw new ApiError('invalid_request', `${field}: the JPEG is truncated or damaged`);
  };

  if (upload.length === 0) {
    throw new ApiError('invalid_request', `${field}: the file is empty`);
  }
  // The signature is checked first, so that no other format reaches a decoder.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('unsupported_media_type', `${field}: expected a JPEG`);
  }

  const image = sharp(upload, DECODER_OPTIONS);
  const { width, height } = await image.metadata().catch(rejectDamagedPhoto);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'payload_too_large',
      `${field}: ${width} x ${height} pixels exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`,
    );
  }

  const { data, info } = await image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectDamagedPhoto);
  if (Math.min(info.width, info.height) < MIN_PHOTO_EDGE_PIXELS) {
    throw new ApiError(
      'invalid_request',
      `${field}: each edge must have at least ${MIN_PHOTO_EDGE_PIXELS} pixels after reduction`,
    );
  }
  return data;
}
