import { beforeAll, describe, expect, it } from 'vitest';
import { createFixtureId } from '../../../../../dev/fixtures/records';
import { createRecipe } from '../../../../../dev/fixtures/recipes';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import { createStockedContext, exportText } from '../../../../../dev/testing/user-data';
import { createEntry } from '../../domain/grocery/grocery-entry';
import { parseExportFile } from './parse-export-file';

let exportedText;

beforeAll(async () => {
  const context = await createStockedContext(['Crème', 'Milk'], {
    recipes: [createRecipe()],
    groceryEntries: ['Bread', 'Jam'].map((name) =>
      createEntry(createFixtureId(), { name }, TEST_TIME),
    ),
  });
  exportedText = await exportText(context);
});

/** Parses the export after setting the value at a location such as "crops[0].itemId". */
function parseWithValue(location, getValue) {
  const json = JSON.parse(exportedText);
  const keys = location.match(/\w+/g);
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], json)[lastKey] = getValue(json);
  return parseExportFile(JSON.stringify(json));
}

describe('a file that was saved again', () => {
  const indent = (text, indentation) => JSON.stringify(JSON.parse(text), null, indentation);

  it.each([
    ['spaces and unescaped characters', (text) => indent(text, 4)],
    ['tabs', (text) => indent(text, '\t')],
    ['CRLF line ends', (text) => indent(text, 2).replaceAll('\n', '\r\n')],
    ['CR line ends', (text) => indent(text, 2).replaceAll('\n', '\r')],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['blank lines around it', (text) => `\n\n${text}\n\n`],
  ])('is read alike with %s', (_description, saveAgain) => {
    expect(parseExportFile(saveAgain(exportedText))).toEqual({
      ok: true,
      file: JSON.parse(exportedText),
    });
  });
});

it.each([
  ['', 'empty'],
  [' \r\n', 'empty'],
  ['Milk, eggs', 'foreign'],
  ['null', 'foreign'],
  ['[]', 'foreign'],
  ['{"format":"other-app","version":1}', 'foreign'],
  ['{"format":"crisper-export","version":2,"tables":[]}', 'newer'],
  ['{"format":"crisper-export","version":1,"records":{"prof', 'invalid_json'],
])('refuses %j as %s', (text, cause) => {
  expect(parseExportFile(text)).toEqual({ ok: false, refusal: { cause } });
});

it.each([
  ['version', '1'],
  ['version', 0],
  ['exportedAt', undefined],
  ['records.staples', undefined],
  ['records.profiles', []],
  ['records.profiles[0].householdSize', 11],
  ['records.profiles[0].diets[0]', 'keto'],
  ['records.profiles[0].alertsEnabled', 1],
  ['records.profiles[0].alertLeadDays', 4],
  ['records.profiles[0].alertTime', '24:00'],
  ['records.profiles[0].alertTime', '18:00:00'],
  ['records.profiles[0].alertTime', '18:00Z'],
  ['records.scans[0].takenAt', 9e15],
  ['records.foodItems[1].id', '../../crisper.db'],
  ['records.foodItems[1].name', ''],
  ['records.foodItems[1].freshnessScore', 101],
  ['records.foodItems[1].freshnessScore', 70.5],
  ['records.foodItems[1].estimatedExpiry', '2027-02-29'],
  ['records.foodItems[1].estimatedExpiry', '13/01/2027'],
  ['records.foodItems[1].estimatedExpiry', '9999-12-31'],
  ['records.foodItems[1].resolvedAt', TEST_TIME],
  ['records.itemObservations[0].daysLeft', -1],
  ['records.recipes[0].steps', []],
  ['records.recipes[0].steps[1].timerSeconds', 0],
  ['crops[1].jpegBase64', 'AAA'],
  ['crops[1].jpegBase64', 'AA!A'],
])('names %s when it is %j', (location, value) => {
  const result = parseWithValue(location, () => value);

  expect(result).toEqual({ ok: false, refusal: { cause: 'invalid_value', location } });
});

it('refuses a second Profile', () => {
  const result = parseWithValue('records.profiles[1]', ({ records }) => ({
    ...records.profiles[0],
    id: createFixtureId(),
  }));

  expect(result.refusal).toEqual({ cause: 'invalid_value', location: 'records.profiles' });
});

it.each([
  ['records.foodItems[1].id', ({ records }) => records.foodItems[0].id],
  ['records.groceryEntries[1].normalizedName', () => 'bread'],
  ['crops[1].itemId', ({ crops }) => crops[0].itemId],
])('names %s when it is a duplicate', (location, getValue) => {
  expect(parseWithValue(location, getValue).refusal).toEqual({ cause: 'duplicate', location });
});

it.each([
  'records.itemObservations[1].itemId',
  'records.itemObservations[1].scanId',
  'crops[1].itemId',
])('names %s when it refers to no record', (location) => {
  const result = parseWithValue(location, createFixtureId);

  expect(result.refusal).toEqual({ cause: 'missing_reference', location });
});

it.each(['records.foodItems[0].photoCropPath', 'records.scans[0].photoPaths', 'crops[0].path'])(
  'drops a file path at %s',
  (location) => {
    const result = parseWithValue(location, () => '../SQLite/crisper.db');

    expect(result).toEqual({ ok: true, file: JSON.parse(exportedText) });
  },
);
