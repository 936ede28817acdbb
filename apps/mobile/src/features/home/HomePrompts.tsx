import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { setFlag } from '../../store/flags';
import { useAction, useAppState } from '../../store/hooks';
import { UnconfirmedScanCard } from './UnconfirmedScanCard';

/** What waits for the user: setup after Delete all data, and scans that are not confirmed. */
export function HomePrompts(): ReactNode {
  const scans = useAppState((state) => state.unconfirmedScans);
  const needsSetup = useAppState((state) => !state.flags.includes('onboarding_done'));
  const saveFlag = useAction(setFlag);
  return (
    <>
      {needsSetup && (
        <Callout
          tone="primary"
          icon={Sparkles}
          title="Make Crisper yours again"
          message="Four quick questions, so that recipes fit your household and diet."
        >
          <ActionButton label="Answer them" isSmall onPress={() => router.navigate('/setup')} />
          <ActionButton
            label="No thanks"
            variant="text"
            isSmall
            onPress={() => saveFlag('onboarding_done')}
          />
        </Callout>
      )}
      {scans.map((scan) => (
        <UnconfirmedScanCard key={scan.id} scan={scan} />
      ))}
    </>
  );
}
