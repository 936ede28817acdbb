import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { CardList } from '../../components/Card';
import { RestoreDialog } from '../../components/data/RestoreDialog';
import { useRestoreFlow } from '../../components/data/use-restore-flow';
import { MenuRow } from '../../components/MenuRow';
import { SectionTitle } from '../../components/SectionTitle';
import { HISTORY_DAYS } from '../../domain/items/food-item';
import { exportData } from '../../store/data/export-data';
import { useAction } from '../../store/hooks';
import { sizes } from '../../theme/metrics';
import { DeleteDataDialog } from './DeleteDataDialog';

export function DataSection(): ReactNode {
  const shareExport = useAction(exportData);
  const restoreFlow = useRestoreFlow();
  const [isExporting, setIsExporting] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const spinner = <ActivityIndicator size={sizes.icon} />;

  async function startExport(): Promise<void> {
    setIsExporting(true);
    await shareExport();
    setIsExporting(false);
  }

  return (
    <>
      <SectionTitle title="Your data" />
      <CardList>
        <MenuRow
          icon={RotateCcwClock}
          title="History"
          detail={`The last ${HISTORY_DAYS} days of items`}
          onPress={() => router.navigate('/history')}
        />
        <MenuRow
          icon={Share}
          title="Export data"
          detail={isExporting ? 'Preparing your file…' : 'Save a copy as a file'}
          onPress={isExporting ? undefined : startExport}
          accessory={spinner}
        />
        <MenuRow
          icon={ArchiveRestore}
          title="Restore data"
          detail={restoreFlow.isReading ? 'Checking your file…' : 'From an exported file'}
          onPress={restoreFlow.isReading ? undefined : restoreFlow.chooseFile}
          accessory={spinner}
        />
        <MenuRow
          icon={Trash}
          title="Delete all data"
          detail="Erase it and start again"
          isDestructive
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </CardList>
      <RestoreDialog flow={restoreFlow} />
      {isConfirmingDeletion && <DeleteDataDialog onClose={() => setIsConfirmingDeletion(false)} />}
    </>
  );
}
