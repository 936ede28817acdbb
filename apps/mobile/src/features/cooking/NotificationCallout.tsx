import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { useServices } from '../../store/hooks';
import { usePermission } from '../../store/use-permission';

/** Warns that a timer cannot ring while notifications are not allowed. */
export function NotificationCallout(): ReactNode {
  const { notifier, systemSettings } = useServices();
  const { status, requestPermission } = usePermission(notifier);
  if (status === undefined || status === 'granted') return null;

  const isDenied = status === 'denied';
  return (
    <Callout
      tone="use_soon"
      icon={BellOff}
      title={isDenied ? 'Notifications are off' : 'Hear when time is up'}
      message={
        isDenied
          ? "The timer still counts down, but it can't ring. Keep an eye on this screen."
          : 'With notifications on, timers ring even when your phone is locked.'
      }
    >
      <ActionButton
        label={isDenied ? 'Open settings' : 'Turn on notifications'}
        variant="outlined"
        isSmall
        onPress={isDenied ? () => systemSettings.openAppSettings() : requestPermission}
      />
    </Callout>
  );
}
