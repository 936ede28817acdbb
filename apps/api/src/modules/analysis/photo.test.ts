import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createJpeg, createPlainImage } from '../../../../../dev/api/photo-fixtures';
import { preparePhoto } from './photo';

const readPreparedMetadata = async (upload) => sharp(await preparePhoto(upload, 0)).metadata();

describe('preparePhoto', () => {
  it('turns a photo with EXIF orientation 6 upright', async () => {
    const blueLeftHalf = await createPlainImage(100, 100)
      .extend({ left: 100, background: 'blue' })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const photo = await preparePhoto(blueLeftHalf, 0);

    const [red, , blue] = await sharp(photo)
      .extract({ left: 90, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({ width: 100, height: 200 });
    expect(blue).toBeGreaterThan(red);
  });

  it('reduces the long edge to 1280 pixels', async () => {
    const metadata = await readPreparedMetadata(await createJpeg(3000, 4000));

    expect(metadata).toMatchObject({ width: 960, height: 1280 });
  });

  it('does not enlarge a small photo', async () => {
    const metadata = await readPreparedMetadata(await createJpeg(320, 240));

    expect(metadata).toMatchObject({ width: 320, height: 240 });
  });

  it('removes the location and other metadata', async () => {
    const upload = await createPlainImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    const metadata = await readPreparedMetadata(upload);

    expect(metadata.exif).toBeUndefined();
  });

  it('converts a CMYK photo to sRGB', async () => {
    const upload = await createPlainImage().toColourspace('cmyk').jpeg().toBuffer();

    const metadata = await readPreparedMetadata(upload);

    expect(metadata.space).toBe('srgb');
  });
});
