import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemedText } from '../../../apps/mobile/src/components/ThemedText';
import { Touchable } from '../../../apps/mobile/src/components/Touchable';
import { useAppContext } from '../../../apps/mobile/src/store/hooks';
import { useColors } from '../../../apps/mobile/src/theme/hooks';
import { sizes, spacing } from '../../../apps/mobile/src/theme/metrics';
import { createDevControls } from '../dev-controls';
import type { DevServices } from '../dev-services';
import { DevPanel } from './DevPanel';

const USES_FAKE_MODEL = process.env.EXPO_PUBLIC_DEV_USES_FAKE_MODEL === 'true';

/** A strip above the app that opens the dev panel. */
export function DevBar({ services }: { services: DevServices }): ReactNode {
  const context = useAppContext();
  const controls = useMemo(() => createDevControls(context, services), [context, services]);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { container, text } = useColors().tones.use_soon;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    globalThis.devControls = controls;
  }, [controls]);

  return (
    <>
      <Touchable
        label="Dev panel"
        onPress={() => setIsPanelOpen(true)}
        style={[styles.bar, { backgroundColor: container, paddingTop: insets.top + spacing.sm }]}
      >
        <Wrench size={sizes.smallIcon} color={text} />
        <ThemedText variant="label" tone="use_soon" allowFontScaling={false}>
          {USES_FAKE_MODEL ? 'Sample results: no model connected' : 'Dev panel'}
        </ThemedText>
      </Touchable>
      {isPanelOpen && (
        <DevPanel controls={controls} services={services} onClose={() => setIsPanelOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
});
