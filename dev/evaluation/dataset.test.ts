import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createJpeg, createPlainImage } from '../api/photo-fixtures';
import { loadDataset } from './dataset';

const MILK_BOX = { name: 'milk', x: 0.1, y: 0.2, width: 0.3, height: 0.4 };

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'crisper-dataset-'));
  await mkdir(path.join(directory, 'not-food'));
  await writeDatasetFile('a.jpg', await createJpeg());
  await writeDatasetFile('not-food/desk.jpg', await createJpeg());
});

afterEach(() => rm(directory, { recursive: true }));

function writeDatasetFile(file: string, content: string | Buffer) {
  return writeFile(path.join(directory, file), content);
}

async function loadWith(manifest: string, boxes?: object) {
  await writeDatasetFile('manifest.csv', manifest);
  if (boxes) await writeDatasetFile('bounding-boxes.json', JSON.stringify(boxes));
  return loadDataset(directory);
}

describe('loadDataset', () => {
  it('reads foods, ripeness and boxes', async () => {
    const [photo] = await loadWith('file,labels\na.jpg,milk|banana:rotten', {
      'a.jpg': [MILK_BOX],
    });

    expect(photo.labels).toEqual({
      foods: [{ name: 'milk' }, { name: 'banana', ripenessRank: 3 }],
      boxes: [MILK_BOX],
      isNonFood: false,
    });
  });

  it("accepts a spreadsheet's export", async () => {
    const [photo] = await loadWith(
      '\ufeffFile,Author,Labels\r\na.jpg,"A, B", Banana : Ripe |\r\n\r\n',
    );

    expect(photo.labels.foods).toEqual([{ name: 'Banana', ripenessRank: 1 }]);
  });

  it('tells a non-food photo from an unlabelled one', async () => {
    const photos = await loadWith('file,labels\na.jpg,\nnot-food/desk.jpg,');

    expect(photos.map((photo) => photo.labels.isNonFood)).toEqual([false, true]);
  });

  it('does not take an orientation for a food', async () => {
    const [photo] = await loadWith('file,labels\na.jpg,orientation:6');

    expect(photo.labels.foods).toEqual([]);
  });

  it('turns a photo upright and reduces it to 1280 pixels', async () => {
    const image = createPlainImage(2560, 1280).withMetadata({ orientation: 6 });
    await writeDatasetFile('a.jpg', await image.jpeg().toBuffer());

    const [photo] = await loadWith('file,labels\na.jpg,milk');

    expect(await sharp(photo.jpeg).metadata()).toMatchObject({ width: 640, height: 1280 });
  });

  it('rejects a directory without a manifest', async () => {
    await expect(loadDataset(directory)).rejects.toThrow(/manifest\.csv: ENOENT/);
  });

  it.each([
    ['a missing column', 'file,tags\na.jpg,milk', /csv: header "file,tags" has no column "labels"/],
    ['no rows', 'file,labels\n', /csv: expected at least one photo/],
    ['an extra cell', 'file,labels\na.jpg,milk,ham', /csv: .* got 3 on line 2/],
    ['a missing photo', 'file,labels\na.jpg,\nb.jpg,', /csv, row 3, file "b\.jpg": .*missing/],
    ['a file that is no photo', 'file,labels\nmanifest.csv,', /row 2, .*unsupported image/],
    ['a repeated photo', 'file,labels\na.jpg,\na.jpg,', /row 3, file "a\.jpg": an earlier row/],
    ['an unknown ripeness', 'file,labels\na.jpg,fig:soft', /row 2, .*"fig:soft" has an unknown/],
    ['a label without a name', 'file,labels\na.jpg,:ripe', /row 2, .*":ripe" has no food name/],
    ['food in a non-food photo', 'file,labels\nnot-food/desk.jpg,ham', /row 2, .*"ham"/],
  ])('rejects a manifest with %s', async (_description, manifest, expectedMessage) => {
    await expect(loadWith(manifest)).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['in pixels', { 'a.jpg': [{ ...MILK_BOX, x: 120 }] }, /json: \["a\.jpg"\]\[0\]\.x is 120/],
    ['of an unlisted photo', { 'b.jpg': [MILK_BOX] }, /json: file "b\.jpg" is not in manifest/],
    ['of an unlabelled food', { 'a.jpg': [{ ...MILK_BOX, name: 'ham' }] }, /row 2, .*lack "ham"/],
  ])('rejects a box %s', async (_description, boxes, expectedMessage) => {
    await expect(loadWith('file,labels\na.jpg,milk', boxes)).rejects.toThrow(expectedMessage);
  });
});
