import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { TABLE_NAMES, type TableName } from '../records';
import * as schema from '../schema';
import type { ExportFile } from './export-file';

export interface KeyViolation {
  cause: 'duplicate' | 'missing_reference';
  /** Such as "records.foodItems[3].id". */
  location: string;
}

/** One field of every row of a list in the file. */
interface Field {
  listPath: string;
  name: string;
  values: unknown[];
}

function findDuplicate({ listPath, name, values }: Field): KeyViolation | undefined {
  const seenValues = new Set();
  for (const [index, value] of values.entries()) {
    if (seenValues.has(value)) {
      return { cause: 'duplicate', location: `${listPath}[${index}].${name}` };
    }
    seenValues.add(value);
  }
  return undefined;
}

function findMissingReference(
  { listPath, name, values }: Field,
  referencedField: Field,
): KeyViolation | undefined {
  const allowedValues = new Set([null, ...referencedField.values]);
  const index = values.findIndex((value) => !allowedValues.has(value));
  if (index === -1) return undefined;
  return { cause: 'missing_reference', location: `${listPath}[${index}].${name}` };
}

/** Checks the crops, and the unique columns and foreign keys that the database schema declares. */
export function findKeyViolation({ records, crops }: ExportFile): KeyViolation | undefined {
  const rowsByTable: Partial<Record<TableName, Record<string, unknown>[]>> = records;

  function getField({ table, name }: SQLiteColumn): Field {
    const tableName = TABLE_NAMES.find((candidate) => schema[candidate] === table);
    const rows = (tableName && rowsByTable[tableName]) ?? [];
    return { listPath: `records.${tableName}`, name, values: rows.map((row) => row[name]) };
  }

  const tables = TABLE_NAMES.map((tableName) => getTableConfig(schema[tableName]));
  const uniqueColumns = tables
    .flatMap((table) => table.columns)
    .filter((column) => column.primary || column.isUnique);
  const references = tables.flatMap((table) => table.foreignKeys).map((key) => key.reference());
  const cropItemIds = {
    listPath: 'crops',
    name: 'itemId',
    values: crops.map((crop) => crop.itemId),
  };

  return [
    ...uniqueColumns.map((column) => findDuplicate(getField(column))),
    ...references.map(
      ({ columns: [column], foreignColumns: [foreignColumn] }) =>
        column && foreignColumn && findMissingReference(getField(column), getField(foreignColumn)),
    ),
    findDuplicate(cropItemIds),
    findMissingReference(cropItemIds, getField(schema.foodItems.id)),
  ].find(Boolean);
}
