import { STORAGE_AREAS, type StorageArea } from '@crisper/shared';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '../../../components/navigation';
import { RoundButton } from '../../../components/RoundButton';
import { Touchable } from '../../../components/Touchable';
import { darkColors, photoOverlayColors } from '../../../theme/colors';
import { useIsNarrow, useIsStacked } from '../../../theme/hooks';
import { radius, sizes, spacing } from '../../../theme/metrics';

import { DarkText } from './DarkText';
import type { ScanSession } from './use-scan-session';

const AREA_LABELS: Record<StorageArea, string> = {
  fridge: 'Fridge',
  produce_drawer: 'Produce drawer',
};

const SHORT_AREA_LABELS = { ...AREA_LABELS, produce_drawer: 'Drawer' };

interface TorchProps {
  isOn: boolean;
  onToggle(): void;
}

function TorchButton({ isOn, onToggle }: TorchProps): ReactNode {
  const color = isOn ? darkColors.background : photoOverlayColors.foreground;
  return (
    <Touchable
      label="Torch"
      role="switch"
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.slot, styles.torch, isOn && styles.litTorch]}
    >
      <Zap size={sizes.icon} color={color} fill={isOn ? color : 'none'} />
    </Touchable>
  );
}

function AreaSelector({ session }: { session: ScanSession }): ReactNode {
  const visibleLabels = useIsNarrow() ? SHORT_AREA_LABELS : AREA_LABELS;
  return (
    <View role="radiogroup" aria-label="Area to scan" style={styles.selector}>
      {STORAGE_AREAS.map((area) => {
        const isSelected = area === session.storageArea;
        return (
          <Touchable
            key={area}
            label={AREA_LABELS[area]}
            role="radio"
            aria-checked={isSelected}
            // The photo that is being saved carries the area at the moment of its capture.
            onPress={() => session.activity === 'idle' && session.selectStorageArea(area)}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <DarkText
              variant="secondaryStrong"
              color={isSelected ? darkColors.background : photoOverlayColors.foreground}
              numberOfLines={1}
            >
              {visibleLabels[area]}
            </DarkText>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ScanToolbarProps {
  session: ScanSession;
  /** Undefined without a live camera. */
  torch: TorchProps | undefined;
}

export function ScanToolbar({ session, torch }: ScanToolbarProps): ReactNode {
  const isStacked = useIsStacked();
  const selector = <AreaSelector session={session} />;
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <RoundButton label="Close" icon={X} variant="overlay" onPress={navigateBack} />
        {!isStacked && selector}
        {torch ? <TorchButton {...torch} /> : <View style={styles.slot} />}
      </View>
      {isStacked && selector}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget },
  torch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: photoOverlayColors.scrim,
  },
  litTorch: { backgroundColor: darkColors.tones.use_soon.accent },
  selector: {
    flexDirection: 'row',
    flexShrink: 1,
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: photoOverlayColors.scrim,
  },
  option: {
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  selectedOption: { backgroundColor: photoOverlayColors.foreground },
});
