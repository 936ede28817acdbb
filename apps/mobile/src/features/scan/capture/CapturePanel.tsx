import ImageIcon from 'lucide-react-native/icons/image';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../../components/ScreenLayout';
import { Touchable } from '../../../components/Touchable';
import { useAppState } from '../../../store/hooks';
import { darkColors, photoOverlayColors } from '../../../theme/colors';
import { useIsStacked } from '../../../theme/hooks';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { DarkText } from './DarkText';
import { PhotoSlots } from './PhotoSlots';
import { PillButton } from './PillButton';
import type { ScanSession } from './use-scan-session';

const SHUTTER_DIAMETER = 76;
const MAX_MAIN_BUTTON_WIDTH = 120;

function UploadNotice(): ReactNode {
  return (
    <View style={styles.notice}>
      <ShieldCheck size={sizes.smallIcon} color={darkColors.secondaryText} />
      <DarkText
        variant="caption"
        color={darkColors.secondaryText}
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.side}
      >
        {"Your photos and food names go to Crisper's server for analysis, and aren't kept."}
      </DarkText>
    </View>
  );
}

interface CapturePanelProps {
  session: ScanSession;
  isCameraReady: boolean;
  onCapture(): void;
}

export function CapturePanel({ session, isCameraReady, onCapture }: CapturePanelProps): ReactNode {
  const isStacked = useIsStacked();
  const insets = useSafeAreaInsets();
  const hasSeenUploadNotice = useAppState((state) => state.flags.includes('upload_notice_seen'));
  const { scan, activity, isFull } = session;
  const canAddPhoto = activity === 'idle' && !isFull;
  const mainButton = (
    <PillButton
      label={scan?.errorMessage ? 'Retry' : 'Analyse'}
      isPrimary
      isDisabled={!scan || activity !== 'idle'}
      onPress={session.startAnalysis}
    />
  );
  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <View style={[layoutStyles.column, styles.content]}>
        {(!isStacked || scan) && <PhotoSlots session={session} />}
        <View style={styles.controls}>
          <View style={styles.side}>
            <Touchable
              label="Choose from your photos"
              disabled={!canAddPhoto}
              onPress={session.importPhotos}
              style={styles.galleryButton}
            >
              <ImageIcon size={sizes.icon} color={darkColors.text} />
            </Touchable>
          </View>
          <Touchable
            label="Take photo"
            disabled={!canAddPhoto || !isCameraReady}
            onPress={onCapture}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <View style={styles.side}>
            {!isStacked && <View style={styles.mainButton}>{mainButton}</View>}
          </View>
        </View>
        {isStacked && scan && mainButton}
        {!hasSeenUploadNotice && <UploadNotice />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: darkColors.background,
  },
  content: { gap: spacing.lg },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1 },
  galleryButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: darkColors.insetSurface,
  },
  shutterRing: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: photoOverlayColors.foreground,
  },
  shutter: { flex: 1, borderRadius: radius.pill, backgroundColor: photoOverlayColors.foreground },
  mainButton: { width: '100%', maxWidth: MAX_MAIN_BUTTON_WIDTH, alignSelf: 'flex-end' },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
