import { MAX_PHOTO_COUNT } from '@crisper/shared';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIosLiveRegion } from '../../../components/announcements';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../store/hooks';
import { darkColors, photoOverlayColors } from '../../../theme/colors';
import { useIsStacked } from '../../../theme/hooks';
import { radius, sizes, spacing } from '../../../theme/metrics';

import { DarkText } from './DarkText';
import type { ScanSession } from './use-scan-session';

const SLOT_INDEXES = Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => index);

export function PhotoSlots({ session }: { session: ScanSession }): ReactNode {
  const { photoStorage } = useServices();
  const isStacked = useIsStacked();
  const photoPaths = session.scan?.photoPaths ?? [];
  const countText =
    photoPaths.length === 0
      ? `Up to ${MAX_PHOTO_COUNT} photos`
      : `${photoPaths.length} of ${MAX_PHOTO_COUNT} photos`;
  useIosLiveRegion(countText);

  function renderSlot(index: number): ReactNode {
    const path = photoPaths[index];
    if (path === undefined) {
      const isFilling = session.activity === 'adding_photo' && index === photoPaths.length;
      return (
        <View key={index} style={[styles.slot, styles.emptySlot]}>
          {isFilling && <ActivityIndicator aria-label="Saving photo" color={darkColors.primary} />}
        </View>
      );
    }
    return (
      <Touchable
        key={path}
        label={`Remove photo ${index + 1}`}
        onPress={() => session.removePhoto(path)}
        hitSlop={spacing.xs}
      >
        <Image source={photoStorage.getUri(path)} cachePolicy="memory" style={styles.slot} />
        <View style={styles.removeBadge}>
          <X size={sizes.smallIcon - 4} strokeWidth={3} color={darkColors.background} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {SLOT_INDEXES.map(renderSlot)}
      {!isStacked && (
        <DarkText
          aria-live="polite"
          variant="secondary"
          color={darkColors.secondaryText}

          style={styles.count}
        >
          {countText}
        </DarkText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  slot: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.chip },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: darkColors.controlBorder,
  },
  removeBadge: {
    position: 'absolute',
    top: -spacing.xs - 2,
    right: -spacing.xs - 2,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: photoOverlayColors.foreground,
  },
  count: { flex: 1, textAlign: 'right' },
});
