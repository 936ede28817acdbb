import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import type { IllustrationName } from '../../components/illustration-files';
import { ThemedText } from '../../components/ThemedText';
import type { PermissionService } from '../../services/permission';
import { useServices } from '../../store/hooks';
import { usePermission } from '../../store/use-permission';
import { sizes, spacing } from '../../theme/metrics';

interface PermissionCardProps {
  service: PermissionService;
  illustration: IllustrationName;
  title: string;
  explanation: string;
  buttonLabel: string;
  grantedMessage: string;
}

function PermissionCard({
  service,
  illustration,
  title,
  explanation,
  buttonLabel,
  grantedMessage,
}: PermissionCardProps): ReactNode {
  const { systemSettings } = useServices();
  const { status, requestPermission } = usePermission(service);
  return (
    <Card>
      <View style={styles.titleRow}>
        <Illustration name={illustration} size={sizes.chip} />
        <ThemedText role="heading" variant="subheading">
          {title}
        </ThemedText>
      </View>
      <ThemedText variant="secondary" tone="neutral">
        {explanation}
      </ThemedText>
      {status === 'undetermined' && (
        <ActionButton label={buttonLabel} variant="tonal" onPress={requestPermission} />
      )}
      {status === 'granted' && <Callout tone="fresh" icon={Check} message={grantedMessage} />}
      {status === 'denied' && (
        <Callout tone="neutral" message="This is off for now. You can allow it in system settings.">
          <ActionButton
            label="Open settings"
            accessibilityLabel={`Open settings for ${title}`}
            variant="outlined"
            isSmall
            onPress={systemSettings.openAppSettings}
          />
        </Callout>
      )}
    </Card>
  );
}

/** Explains each permission before the system asks for it. */
export function PermissionCards(): ReactNode {
  const { camera, notifier } = useServices();
  return (
    <>
      <PermissionCard
        service={camera}
        illustration="camera"
        title="Camera"
        explanation="One photo of a shelf tells Crisper what you have and how fresh it looks."
        buttonLabel="Turn on the camera"
        grantedMessage="The camera is ready."
      />
      <PermissionCard
        service={notifier}
        illustration="bell"
        title="Notifications"
        explanation="One reminder on days when food needs using, and a ring when a cooking timer ends."
        buttonLabel="Turn on notifications"
        grantedMessage="Notifications are on."
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
