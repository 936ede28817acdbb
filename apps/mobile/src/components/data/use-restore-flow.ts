import { useState } from 'react';
import type { ParsedExportFile } from '../../database/export-file/parse-export-file';
import { pickExportFile } from '../../store/data/restore-data';
import { useAction } from '../../store/hooks';

export interface RestoreFlow {
  /** The picker is open, or the picked file is being validated. */
  isReading: boolean;
  /** The picked file, until the user confirms or cancels. */
  pickedFile: ParsedExportFile | undefined;
  chooseFile(): Promise<void>;
  close(): void;
}

/** A control calls `chooseFile`, and a `RestoreDialog` beside it does the rest. */
export function useRestoreFlow(): RestoreFlow {
  const pickFile = useAction(pickExportFile);
  const [isReading, setIsReading] = useState(false);
  const [pickedFile, setPickedFile] = useState<ParsedExportFile>();

  return {
    isReading,
    pickedFile,
    async chooseFile() {
      setIsReading(true);
      const outcome = await pickFile();
      setPickedFile(outcome.ok ? outcome.value : undefined);
      setIsReading(false);
    },
    close: () => setPickedFile(undefined),
  };
}
