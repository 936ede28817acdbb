import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { acceptExactAlarmOffer } from '../../store/cooking/timer-notifications';
import { setFlag } from '../../store/flags';
import { useAction, useAppState, useServices } from '../../store/hooks';
import { usePermission } from '../../store/use-permission';

/** Offers Android's "Alarms & reminders" setting once. Without it, a timer can ring minutes late. */
export function ExactAlarmOffer(): ReactNode {
  const { notifier, systemSettings } = useServices();
  const { status } = usePermission(notifier);
  const wasOffered = useAppState((state) => state.flags.includes('exact_alarms_offered'));
  const acceptOffer = useAction(acceptExactAlarmOffer);
  const saveFlag = useAction(setFlag);
  if (wasOffered || !systemSettings.hasExactAlarmSetting || status !== 'granted') return null;

  const declineOffer = (): void => void saveFlag('exact_alarms_offered');
  return (
    <Sheet
      title="Make timers ring on time"
      onClose={declineOffer}
      footer={
        <>
          <ActionButton label="Open Alarms & reminders" onPress={acceptOffer} />
          <ActionButton label="Not now" variant="text" onPress={declineOffer} />
        </>
      }
    >
      <ThemedText tone="neutral">
        Your timer is set. To save battery, Android may ring it a few minutes late unless you allow
        alarms and reminders for Crisper. You can also do this later in Settings.
      </ThemedText>
    </Sheet>
  );
}
