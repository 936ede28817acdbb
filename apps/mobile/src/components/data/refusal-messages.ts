import { BYTES_PER_MEGABYTE, MAX_EXPORT_BYTE_COUNT } from '../../database/export-file/export-file';
import type { Refusal } from '../../database/export-file/parse-export-file';

interface RefusalMessage {
  title: string;
  message: string;
}

const FILE_NAME_HINT = 'Look for a file with a name like crisper-2027-01-31.json.';

function describeDamage(cause: string): RefusalMessage {
  return { title: 'This file is damaged', message: `${cause} Try another copy, or export again.` };
}

export function describeRefusal(refusal: Refusal): RefusalMessage {
  switch (refusal.cause) {
    case 'too_large':
      return {
        title: 'This file is too big',
        message: `A Crisper export is ${MAX_EXPORT_BYTE_COUNT / BYTES_PER_MEGABYTE} MB at most. ${FILE_NAME_HINT}`,
      };
    case 'unreadable':
      return {
        title: "This file can't be read",
        message: `It didn't open as text. ${FILE_NAME_HINT}`,
      };
    case 'empty':
      return {
        title: 'This file is empty',
        message: 'It may not have finished downloading. Try again, or choose another copy.',
      };
    case 'foreign':
      return { title: "This isn't a Crisper export", message: FILE_NAME_HINT };
    case 'newer':
      return {
        title: 'This file is from a newer Crisper',
        message: 'Update Crisper on this phone, then try again.',
      };
    case 'invalid_json':
      return describeDamage('It was cut short, or changed after it was exported.');
    case 'invalid_value':
      return describeDamage("Something in it is missing or isn't valid.");
    case 'duplicate':
      return describeDamage('The same entry appears twice.');
    case 'missing_reference':
      return describeDamage("An entry belongs to one that isn't there.");
  }
}
