import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { useServices } from '../../store/hooks';
import { usePermission } from '../../store/use-permission';

/** Shows while the system does not let the app notify. */
export function AlertPermissionBanner(): ReactNode {
  const { notifier, systemSettings } = useServices();
  const { status, requestPermission } = usePermission(notifier);
  if (status === undefined || status === 'granted') return null;

  const isDenied = status === 'denied';
  return (
    <Callout
      tone="use_soon"
      icon={BellOff}
      title="Notifications are off"
      message={
        isDenied
          ? 'Allow them in system settings to hear before food goes off and when a timer ends.'
          : 'Turn them on to hear before food goes off and when a timer ends.'
      }
    >
      <ActionButton
        label={isDenied ? 'Open settings' : 'Turn on'}
        accessibilityLabel={isDenied ? undefined : 'Turn on notifications'}
        variant="outlined"
        isSmall
        onPress={isDenied ? systemSettings.openAppSettings : requestPermission}
      />
    </Callout>
  );
}
