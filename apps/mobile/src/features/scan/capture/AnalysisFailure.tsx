import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../components/announcements';
import { navigateBack } from '../../../components/navigation';
import type { ScanOutcome } from '../../../store/scans/scan-outcome';
import { darkColors } from '../../../theme/colors';
import { useIsStacked } from '../../../theme/hooks';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { DarkText } from './DarkText';
import { PillButton } from './PillButton';

interface AnalysisFailureProps {
  message: string;
  outcome: ScanOutcome | undefined;
  onRetake(): void;
}

/** Says why the analysis did not succeed. Retry is the main button of the screen. */
export function AnalysisFailure({ message, outcome, onRetake }: AnalysisFailureProps): ReactNode {
  const isStacked = useIsStacked();
  const needsNewPhotos = outcome === 'nothing_recognised' || outcome === 'refused';
  const OtherIcon = outcome === 'offline' ? WifiOff : CircleAlert;
  const Icon = needsNewPhotos ? ScanSearch : OtherIcon;

  useAnnouncement(message);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        {!isStacked && (
          <View style={styles.iconTile}>
            <Icon size={sizes.icon} color={darkColors.tones.use_soon.text} />
          </View>
        )}
        <View style={styles.texts}>
          <DarkText variant="bodyStrong">{message}</DarkText>
          <DarkText variant="secondary" color={darkColors.secondaryText}>
            {needsNewPhotos
              ? 'Fill the frame with one shelf, and try the torch.'
              : 'Your photos are saved. Retry now, or later from Home.'}
          </DarkText>
        </View>
      </View>
      {needsNewPhotos ? (
        <PillButton label="Take new photos" onPress={onRetake} />
      ) : (
        <PillButton label="Keep for later" onPress={navigateBack} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: 'auto',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: darkColors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  iconTile: {
    padding: spacing.sm + 2,
    borderRadius: radius.chip,
    backgroundColor: darkColors.tones.use_soon.container,
  },
  texts: { flex: 1, gap: 2 },
});
