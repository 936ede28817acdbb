import { router, useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useIosLiveRegion } from '../../components/announcements';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { FoodThumbnail } from '../../components/food/FoodThumbnail';
import { ThemedText } from '../../components/ThemedText';
import { toLocalDate } from '../../domain/dates';
import { isAwaitingAnalysis, type Scan } from '../../domain/scan/scan';
import { formatCount, formatPastDate } from '../../domain/wording';
import { useAction, useAppState } from '../../store/hooks';
import { analyseScan } from '../../store/scans/analyse-scan';
import { removeScan } from '../../store/scans/remove-scan';
import { spacing } from '../../theme/metrics';

const TITLES = { fridge: 'Fridge scan', produce_drawer: 'Drawer scan' };

function describeStatus(scan: Scan, isAnalysing: boolean): string {
  if (isAnalysing) return 'Looking at your photos…';
  if (isAwaitingAnalysis(scan)) return scan.errorMessage ?? 'Not analysed yet';
  return `${formatCount(scan.reviewItems.length, 'item')} ready to review`;
}

export function UnconfirmedScanCard({ scan }: { scan: Scan }): ReactNode {
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.timeZone);
  const isAnalysing = useAppState((state) => state.requests.has(scan.id));
  const analyse = useAction(analyseScan);
  const remove = useAction(removeScan);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = `${TITLES[scan.storageArea]} ${formatPastDate(toLocalDate(scan.takenAt, timeZone), today)}`;
  const hasError = !isAnalysing && scan.errorMessage !== null;
  const status = describeStatus(scan, isAnalysing);
  useIosLiveRegion(status);

  function openReview(): void {
    router.navigate(`/review/${scan.id}`);
  }

  async function retryAnalysis(): Promise<void> {
    const outcome = await analyse(scan.id);
    if (outcome.ok && outcome.value === 'analysed' && navigation.isFocused()) openReview();
  }

  async function confirmRemoval(): Promise<void> {
    await remove(scan.id);
    setIsDialogOpen(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <FoodThumbnail
          food={{ name: '', category: 'other', photoCropPath: scan.photoPaths[0] ?? null }}
        />
        <View style={styles.texts}>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          <ThemedText
            variant="secondary"
            tone={hasError ? 'use_soon' : 'neutral'}
            aria-live="polite"
          >
            {status}
          </ThemedText>
        </View>
      </View>
      <ButtonRow>
        <ActionButton
          label="Remove"
          variant="outlined"
          isSmall
          onPress={() => setIsDialogOpen(true)}
        />
        {isAwaitingAnalysis(scan) ? (
          <ActionButton
            label={scan.errorMessage === null ? 'Analyse' : 'Retry'}
            isSmall
            isBusy={isAnalysing}
            onPress={retryAnalysis}
          />
        ) : (
          <ActionButton label="Review" isSmall onPress={openReview} />
        )}
      </ButtonRow>
      {isDialogOpen && (
        <ConfirmationDialog
          icon={Trash}
          tone="use_today"
          title="Remove this scan?"
          paragraphs={["Its photos will be deleted. The items in your fridge won't change."]}
          confirmLabel="Remove scan"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
