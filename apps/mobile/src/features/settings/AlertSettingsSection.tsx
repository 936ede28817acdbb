import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { CardList } from '../../components/Card';
import { ChipRow, ChoiceChip } from '../../components/ChoiceChip';
import { MenuRow } from '../../components/MenuRow';
import { NotificationsOffCallout } from '../../components/NotificationsOffCallout';
import { SectionTitle } from '../../components/SectionTitle';
import { ALERT_LEAD_DAYS } from '../../domain/alerts/alert-schedule';
import { formatCount } from '../../domain/wording';
import type { AppContext } from '../../store/app-context';
import { useAction, useAppState, useServices } from '../../store/hooks';
import { selectProfile, updateProfile } from '../../store/profile';
import { spacing } from '../../theme/metrics';
import { AlertTimeRow } from './AlertTimeRow';

function openExactAlarmSettings({ services }: AppContext): Promise<void> {
  return services.systemSettings.openExactAlarmSettings();
}

export function AlertSettingsSection(): ReactNode {
  const { alertsEnabled, alertLeadDays, alertTime } = useAppState(selectProfile);
  const { hasExactAlarmSetting } = useServices().systemSettings;
  const saveChanges = useAction(updateProfile);
  const openAlarmSettings = useAction(openExactAlarmSettings);

  return (
    <>
      <SectionTitle title="Alerts" />
      <NotificationsOffCallout message="Allow them to hear before food goes off and when a timer ends." />
      <CardList>
        <MenuRow
          icon={Bell}
          title="Spoilage alerts"
          detail={alertsEnabled ? 'One a day at most' : 'Off. Timers are not affected.'}
          accessory={
            <Switch
              accessibilityLabel="Spoilage alerts"
              value={alertsEnabled}
              onValueChange={(isOn) => void saveChanges({ alertsEnabled: isOn })}
            />
          }
        />
        {alertsEnabled && (
          <View>
            <MenuRow icon={CalendarClock} title="Notice" detail="How long before food goes off" />
            <View role="radiogroup" aria-label="Notice" style={styles.leadDays}>
              <ChipRow>
                {ALERT_LEAD_DAYS.map((dayCount) => (
                  <ChoiceChip
                    key={dayCount}
                    label={formatCount(dayCount, 'day')}
                    isSelected={dayCount === alertLeadDays}
                    onPress={() => saveChanges({ alertLeadDays: dayCount })}
                  />
                ))}
              </ChipRow>
            </View>
          </View>
        )}
        {alertsEnabled && (
          <AlertTimeRow time={alertTime} onChange={(time) => saveChanges({ alertTime: time })} />
        )}
        {hasExactAlarmSetting && (
          <MenuRow
            icon={AlarmClock}
            title="Alarms & reminders"
            detail="Allow this so that alerts and timers arrive on time"
            onPress={openAlarmSettings}
          />
        )}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  leadDays: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
