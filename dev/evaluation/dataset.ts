import { MAX_PHOTO_EDGE_PIXELS, normalizeFoodName, type BoundingBox } from '@crisper/shared';
import { parse } from 'csv-parse/sync';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import * as z from 'zod';
import { parseLabels, type FoodLabel } from './labels';

const MANIFEST_FILE_NAME = 'manifest.csv';
const BOXES_FILE_NAME = 'bounding-boxes.json';
const REQUIRED_COLUMNS = ['file', 'labels'];
const NON_FOOD_PREFIX = 'not-food/';
const APP_JPEG_QUALITY = 70;

interface LabelledBox extends BoundingBox {
  name: string;
}

export interface PhotoLabels {
  foods: FoodLabel[];
  /** Present only when every food in the photo is labelled. */
  boxes?: LabelledBox[];
  isNonFood: boolean;
}

export interface DatasetPhoto {
  file: string;
  jpeg: Buffer;
  labels: PhotoLabels;
}

interface ManifestRow {
  record: { file: string; labels: string };
  info: { lines: number };
}

const fractionSchema = z.number().min(0).max(1);
const labelledBoxSchema = z.object({
  name: z.string().trim().min(1),
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema.positive(),
  height: fractionSchema.positive(),
});
const boxesFileSchema = z.record(z.string(), z.array(labelledBoxSchema));

/** Runs `operation` and prefixes the message of its error with `location`. */
async function locateErrors<T>(location: string, operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    throw new Error(`${location}: ${(error as Error).message}`, { cause: error });
  }
}

function validateHeader(header: string[]): string[] {
  const columns = header.map((column) => column.toLowerCase());
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) throw new Error(`header "${header}" has no column "${missingColumn}"`);
  return columns;
}

async function readManifest(manifestPath: string): Promise<ManifestRow[]> {
  const rows = parse<ManifestRow>(await readFile(manifestPath), {
    bom: true,
    columns: validateHeader,
    info: true,
    skip_empty_lines: true,
    trim: true,
  });
  if (rows.length === 0) throw new Error('expected at least one photo');
  return rows;
}

async function readBoxes(boxesPath: string): Promise<Map<string, LabelledBox[]>> {
  if (!existsSync(boxesPath)) return new Map();

  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const json: unknown = JSON.parse(new TextDecoder().decode(await readFile(boxesPath)));
  const result = boxesFileSchema.safeParse(json, { reportInput: true });
  if (result.success) return new Map(Object.entries(result.data));

  const messages = result.error.issues.map(
    (issue) =>
      `${z.core.toDotPath(issue.path)} is ${JSON.stringify(issue.input)}. ${issue.message}`,
  );
  throw new Error(messages.join('\n'));
}

function createPhotoLabels(file: string, cell: string, boxes?: LabelledBox[]): PhotoLabels {
  const foods = parseLabels(cell);
  const isNonFood = file.startsWith(NON_FOOD_PREFIX);
  if (isNonFood && foods.length > 0) {
    throw new Error(`a photo in ${NON_FOOD_PREFIX} has the labels "${cell}"; expected none`);
  }

  const foodNames = new Set(foods.map((food) => normalizeFoodName(food.name)));
  const unlabelledBox = boxes?.find((box) => !foodNames.has(normalizeFoodName(box.name)));
  if (unlabelledBox) {
    throw new Error(`labels "${cell}" lack "${unlabelledBox.name}", which ${BOXES_FILE_NAME} has`);
  }
  return { foods, boxes, isNonFood };
}

/** Returns the photo as the app would upload it: upright, reduced and without metadata. */
function readPhoto(photoPath: string): Promise<Buffer> {
  return sharp(photoPath, { failOn: 'error', autoOrient: true })
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: APP_JPEG_QUALITY })
    .toBuffer();
}

/** Reads and validates the whole dataset, so that a mistake in it costs no model time. */
export async function loadDataset(datasetDirectory: string): Promise<DatasetPhoto[]> {
  const manifestPath = path.join(datasetDirectory, MANIFEST_FILE_NAME);
  const boxesPath = path.join(datasetDirectory, BOXES_FILE_NAME);
  const rows = await locateErrors(manifestPath, () => readManifest(manifestPath));
  const boxesByFile = await locateErrors(boxesPath, () => readBoxes(boxesPath));

  const photosByFile = new Map<string, DatasetPhoto>();
  for (const { record, info } of rows) {
    const { file } = record;
    await locateErrors(`${manifestPath}, row ${info.lines}, file "${file}"`, async () => {
      if (photosByFile.has(file)) throw new Error('an earlier row lists the same file');
      const labels = createPhotoLabels(file, record.labels, boxesByFile.get(file));
      const jpeg = await readPhoto(path.resolve(datasetDirectory, file));
      photosByFile.set(file, { file, jpeg, labels });
    });
  }

  const unlistedFile = [...boxesByFile.keys()].find((file) => !photosByFile.has(file));
  if (unlistedFile !== undefined) {
    throw new Error(`${boxesPath}: file "${unlistedFile}" is not in ${MANIFEST_FILE_NAME}`);
  }
  return [...photosByFile.values()];
}
