import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDetectedItem } from '../../../../../dev/fixtures/scans';
import { getCropRectangle, getUploadSize, locateDetection } from './photo-geometry';

const PHOTO = { width: 1000, height: 1000 };
const BOX = { x: 0.3, y: 0.4, width: 0.4, height: 0.3 };

describe('getUploadSize', () => {
  it.each([
    [4032, 3024, 1280, 960],
    [3024, 4032, 960, 1280],
    [1999, 3001, 853, 1280],
    [9000, 2, 1280, 1],
  ])('reduces %i x %i to %i x %i', (width, height, expectedWidth, expectedHeight) => {
    const size = getUploadSize({ width, height });

    expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
  });

  it('never enlarges a photo', () => {
    expect(getUploadSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
  });
});

describe('getCropRectangle', () => {
  it('centres a padded square on the box', () => {
    const crop = getCropRectangle(BOX, PHOTO);

    expect(crop).toEqual({ originX: 276, originY: 326, width: 448, height: 448 });
  });

  it('shows the middle of a long, thin food', () => {
    const crop = getCropRectangle({ x: 0.4, y: 0.1, width: 0.15, height: 0.8 }, PHOTO);

    expect(crop).toMatchObject({ width: 300, originY: 350 });
  });

  it('enlarges the crop of a tiny box', () => {
    expect(getCropRectangle({ ...BOX, width: 0.001, height: 0.001 }, PHOTO).width).toBe(150);
  });

  it('stays within the photo, in whole pixels, for any box', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const length = fc.integer({ min: 1, max: 1280 });
    const boxes = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });

    fc.assert(
      fc.property(boxes, fc.record({ width: length, height: length }), (box, photo) => {
        const crop = getCropRectangle(box, photo);

        expect(Object.values(crop).every(Number.isInteger)).toBe(true);
        expect(Math.min(crop.originX, crop.originY, crop.width - 1)).toBeGreaterThanOrEqual(0);
        expect(crop.originX + crop.width).toBeLessThanOrEqual(photo.width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(photo.height);
      }),
      { seed: 1 },
    );
  });
});

describe('locateDetection', () => {
  it.each([
    ['the only photo without an index', undefined, ['a.jpg'], 'a.jpg'],
    ['the photo at the index', 1, ['a.jpg', 'b.jpg'], 'b.jpg'],
    ['no photo for an index past the last', 2, ['a.jpg', 'b.jpg'], undefined],
    ['no photo of several without an index', undefined, ['a.jpg', 'b.jpg'], undefined],
  ])('selects %s', (_title, photoIndex, photoPaths, expectedPath) => {
    const detection = createDetectedItem({ boundingBox: BOX, photoIndex });

    expect(locateDetection(detection, photoPaths)?.photoPath).toBe(expectedPath);
  });
});
