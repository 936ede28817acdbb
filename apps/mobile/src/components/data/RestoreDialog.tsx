import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ExportFile } from '../../database/export-file/export-file';
import { formatDate, toLocalDate } from '../../domain/dates';
import { formatCount } from '../../domain/wording';
import { restoreData } from '../../store/data/restore-data';
import { useAction, useAppState, useServices } from '../../store/hooks';
import { usePermission } from '../../store/use-permission';
import { createStylesHook } from '../../theme/hooks';
import { radius, spacing } from '../../theme/metrics';
import { ConfirmationDialog } from '../ConfirmationDialog';
import { ThemedText } from '../ThemedText';
import { describeRefusal } from './refusal-messages';
import type { RestoreFlow } from './use-restore-flow';

function FileFacts({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View style={useStyles().facts}>
      <ThemedText variant="secondaryStrong" isCentred>
        {title}
      </ThemedText>
      <ThemedText variant="secondary" tone="neutral" isCentred>
        {detail}
      </ThemedText>
    </View>
  );
}

function FileSummary({ file: { exportedAt, records } }: { file: ExportFile }): ReactNode {
  const timeZone = useAppState((state) => state.timeZone);
  const itemCount = records.foodItems.filter((item) => item.status === 'active').length;
  return (
    <FileFacts
      title={`Exported ${formatDate(toLocalDate(exportedAt, timeZone), 'd MMMM yyyy')}`}
      detail={`${formatCount(itemCount, 'item')} in stock · ${formatCount(records.scans.length, 'scan')}`}
    />
  );
}

function RestoreQuestion({ file, onClose }: { file: ExportFile; onClose(): void }): ReactNode {
  const hasData = useAppState((state) => state.profile !== undefined);
  const restoreFile = useAction(restoreData);
  const { status, requestPermission } = usePermission(useServices().notifier);
  // A new phone that restores skips the permission step of onboarding.
  const needsPermission =
    status === 'undetermined' && file.records.profiles.some((profile) => profile.alertsEnabled);

  async function confirmRestore(): Promise<void> {
    const { ok } = await restoreFile(file);
    onClose();
    if (ok && hasData) router.navigate('/');
    if (ok && needsPermission) await requestPermission();
  }

  return (
    <ConfirmationDialog
      icon={ArchiveRestore}
      tone="primary"
      title="Restore this file?"
      paragraphs={[
        hasData
          ? "It will replace everything that's in Crisper now. This can't be undone."
          : 'Your items, recipes, grocery list, progress and settings will be just as you left them.',
        ...(needsPermission
          ? ['Your phone will then ask about notifications, so that your alerts carry on.']
          : []),
      ]}
      confirmLabel={hasData ? 'Replace my data' : 'Restore my data'}
      cancelLabel="Cancel"
      onConfirm={confirmRestore}
      onCancel={onClose}
    >
      <FileSummary file={file} />
    </ConfirmationDialog>
  );
}

/** Asks before restoring the picked file, or says why it cannot be restored. */
export function RestoreDialog({ flow }: { flow: RestoreFlow }): ReactNode {
  const { pickedFile, chooseFile, close } = flow;
  if (!pickedFile) return null;
  if (pickedFile.ok) return <RestoreQuestion file={pickedFile.file} onClose={close} />;

  const { refusal } = pickedFile;
  const { title, message } = describeRefusal(refusal);
  return (
    <ConfirmationDialog
      icon={FileX}
      tone="use_soon"
      title={title}
      paragraphs={[message, 'Nothing on this phone has changed.']}
      confirmLabel="Choose another file"
      cancelLabel="Close"
      onConfirm={chooseFile}
      onCancel={close}
    >
      {'location' in refusal && <FileFacts title="Where in the file" detail={refusal.location} />}
    </ConfirmationDialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  facts: {
    padding: spacing.md,
    backgroundColor: colors.insetSurface,
    borderRadius: radius.control,
  },
}));
