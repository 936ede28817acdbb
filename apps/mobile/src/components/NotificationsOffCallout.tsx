import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useServices } from '../store/hooks';
import { usePermission } from '../store/use-permission';
import { ActionButton } from './ActionButton';
import { Callout } from './Callout';

/** Shows while the system does not let the app notify. `message` says what the user is missing. */
export function NotificationsOffCallout({ message }: { message: string }): ReactNode {
  const { notifier, systemSettings } = useServices();
  const { status, requestPermission } = usePermission(notifier);
  if (status === undefined || status === 'granted') return null;

  const isDenied = status === 'denied';
  return (
    <Callout tone="use_soon" icon={BellOff} title="Notifications are off" message={message}>
      <ActionButton
        label={isDenied ? 'Open settings' : 'Turn on notifications'}
        variant="outlined"
        isSmall
        onPress={isDenied ? systemSettings.openAppSettings : requestPermission}
      />
    </Callout>
  );
}
