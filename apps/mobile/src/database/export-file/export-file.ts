import * as z from 'zod';
import type { Timestamp } from '../../domain/dates';
import type { Records } from '../records';
import { exportedRecordsSchema, idSchema, timestampSchema } from './record-schemas';

export const EXPORT_FORMAT = 'crisper-export';
/** docs/export-format.md says when and how to increase it. */
export const EXPORT_VERSION = 1;
export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_EXPORT_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;

const cropSchema = z.object({ itemId: idSchema, jpegBase64: z.base64() });
export type ExportedCrop = z.infer<typeof cropSchema>;

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  records: exportedRecordsSchema,
  crops: z.array(cropSchema),
});
export type ExportFile = z.infer<typeof exportFileSchema>;

/** Leaves out file paths, unfinished work and the rows that describe this phone's notifications. */
export function createExportFile(records: Records, exportedAt: Timestamp): ExportFile {
  const { scans, foodItems, cookingSessions, alertSchedules, ...otherRecords } = records;
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt,
    records: {
      ...otherRecords,
      scans: scans
        .filter((scan) => scan.status === 'confirmed')
        .map(({ id, takenAt, photoCount, storageArea }) => ({
          id,
          takenAt,
          photoCount,
          storageArea,
        })),
      foodItems: foodItems.map(({ photoCropPath, ...item }) => item),
    },
    crops: [],
  };
}

/**
 * The inverse of `createExportFile`. It returns complete `Records`, so the type check fails here
 * when the database has a table or a column that `record-schemas.ts` lacks.
 */
export function extractRecords(
  { records }: ExportFile,
  cropPathsByItemId: Map<string, string>,
): Records {
  return {
    ...records,
    scans: records.scans.map((scan) => ({
      ...scan,
      status: 'confirmed',
      errorMessage: null,
      photoPaths: [],
      reviewItems: [],
      unseenDecisions: {},
    })),
    foodItems: records.foodItems.map((item) => ({
      ...item,
      photoCropPath: cropPathsByItemId.get(item.id) ?? null,
    })),
    cookingSessions: [],
    alertSchedules: [],
  };
}

/** Writes ASCII only: the length is the byte count, and a legacy encoding cannot corrupt a name. */
export function serializeExportFile(file: ExportFile): string {
  return JSON.stringify(file).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
