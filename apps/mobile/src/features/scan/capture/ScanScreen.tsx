import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playLightHaptic } from '../../../components/haptics';
import { NoticeBar } from '../../../components/NoticeBar';
import { layoutStyles } from '../../../components/ScreenLayout';
import type { CameraHandle } from '../../../services/camera/camera';
import { useServices } from '../../../store/hooks';
import { usePermission } from '../../../store/use-permission';
import { darkColors, photoOverlayColors } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import { AnalysisFailure } from './AnalysisFailure';
import { AnalysisSpinner } from './AnalysisSpinner';
import { CameraUnavailable } from './CameraUnavailable';
import { CapturePanel } from './CapturePanel';
import { FramingGuide } from './FramingGuide';
import { ScanToolbar } from './ScanToolbar';
import { useScanSession, type ScanSession } from './use-scan-session';

function getHint({ scan, isFull, storageArea }: ScanSession): string {
  if (isFull) return 'All set. Tap Analyse';
  if (scan) return 'Add another photo, or tap Analyse';
  return storageArea === 'fridge'
    ? 'Fit one or two shelves in the frame'
    : 'Pull the drawer out and aim from above';
}

export function ScanScreen(): ReactNode {
  const { camera, systemSettings } = useServices();
  const { status: permission, requestPermission } = usePermission(camera);
  const session = useScanSession();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleReady = useCallback(() => setCameraState('ready'), []);
  const handleError = useCallback(() => setCameraState('failed'), []);

  // The preview is unmounted on blur, and must report that it is ready again.
  useFocusEffect(useCallback(() => () => setCameraState('starting'), []));

  const hasPreview = isFocused && permission === 'granted' && cameraState !== 'failed';
  const isCameraReady = hasPreview && cameraState === 'ready';
  const isAnalysing = session.activity === 'analysing';

  function capturePhoto(): void {
    if (!cameraRef.current) return;
    playLightHaptic();
    session.capturePhoto(cameraRef.current.takePhoto);
  }

  function renderMessage(): ReactNode {
    if (isAnalysing || permission === undefined) return null;
    if (session.scan?.errorMessage) {
      return (
        <AnalysisFailure
          message={session.scan.errorMessage}
          outcome={session.lastOutcome}
          onRetake={session.removeAllPhotos}
        />
      );
    }
    if (permission === 'undetermined') {
      return <CameraUnavailable problem="undetermined" onResolve={requestPermission} />;
    }
    if (permission === 'denied') {
      return <CameraUnavailable problem="denied" onResolve={systemSettings.openAppSettings} />;
    }
    if (cameraState === 'failed') {
      return <CameraUnavailable problem="failed" onResolve={() => setCameraState('starting')} />;
    }
    return <FramingGuide hint={getHint(session)} />;
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.viewfinder}>
        <View style={styles.preview}>
          {hasPreview && (
            <camera.Preview
              ref={cameraRef}
              isTorchOn={isTorchOn && !isAnalysing}
              onReady={handleReady}
              onError={handleError}
            />
          )}
        </View>
        <View style={[styles.statusBarScrim, { height: insets.top }]} />
        <ScanToolbar
          session={session}
          torch={
            isCameraReady
              ? { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) }
              : undefined
          }
        />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[layoutStyles.column, styles.message]}
        >
          {renderMessage()}
        </ScrollView>
        <View style={styles.notice}>{isFocused && <NoticeBar />}</View>
      </View>
      <CapturePanel session={session} isCameraReady={isCameraReady} onCapture={capturePhoto} />
      {isAnalysing && isFocused && <AnalysisSpinner onCancel={session.cancelAnalysis} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.surface },
  viewfinder: { flex: 1 },
  // It continues behind the rounded corners of the panel.
  preview: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radius.card },
  statusBarScrim: { backgroundColor: photoOverlayColors.scrim },
  message: { flexGrow: 1, paddingVertical: spacing.lg },
  notice: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
