import * as z from 'zod';
import { findKeyViolation, type KeyViolation } from './check-keys';
import { EXPORT_FORMAT, EXPORT_VERSION, exportFileSchema, type ExportFile } from './export-file';

export type Refusal =
  | { cause: 'too_large' | 'unreadable' | 'empty' | 'foreign' | 'newer' | 'invalid_json' }
  | { cause: 'invalid_value'; location: string }
  | KeyViolation;

export type ParsedExportFile = { ok: true; file: ExportFile } | { ok: false; refusal: Refusal };

/** What every version has, whatever its records look like. */
const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.number().catch(0) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function refuseFile(refusal: Refusal): ParsedExportFile {
  return { ok: false, refusal };
}

/** Validates the whole of `text`, and reports the first fault. */
export function parseExportFile(text: string): ParsedExportFile {
  // `trim` removes a byte order mark too.
  const jsonText = text.trim();
  if (jsonText === '') return refuseFile({ cause: 'empty' });

  const json = parseJson(jsonText);
  if (json === undefined) {
    return refuseFile({ cause: jsonText.includes(EXPORT_FORMAT) ? 'invalid_json' : 'foreign' });
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) return refuseFile({ cause: 'foreign' });
  if (header.data.version > EXPORT_VERSION) return refuseFile({ cause: 'newer' });

  const { data: file, error } = exportFileSchema.safeParse(json);
  if (error) {
    const location = z.core.toDotPath(error.issues[0]?.path ?? []);
    return refuseFile({ cause: 'invalid_value', location });
  }
  const violation = findKeyViolation(file);
  return violation ? refuseFile(violation) : { ok: true, file };
}
