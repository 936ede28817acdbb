import Bell from 'lucide-react-native/icons/bell';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactNode } from 'react';
import { CardList } from '../../../apps/mobile/src/components/Card';
import { MenuRow } from '../../../apps/mobile/src/components/MenuRow';
import { SectionTitle } from '../../../apps/mobile/src/components/SectionTitle';
import { openNotificationSubject } from '../../../apps/mobile/src/features/alerts/use-notification-taps';
import type { PendingNotification } from '../../../apps/mobile/src/services/notifier/notifier';
import { useAppState, useServices } from '../../../apps/mobile/src/store/hooks';

const POLL_INTERVAL_MS = 500;

/** Lists what the notifier holds. Pressing a row does what a tap on its notification does. */
export function PendingNotifications({ onOpen }: { onOpen(): void }): ReactNode {
  const { notifier } = useServices();
  const timeZone = useAppState((state) => state.timeZone);
  const [notifications, setNotifications] = useState<PendingNotification[]>([]);

  // A notifier does not report changes.
  useEffect(() => {
    const loadNotifications = (): void => void notifier.listPending().then(setNotifications);
    loadNotifications();
    const intervalId = setInterval(loadNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [notifier]);

  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (
    <>
      <SectionTitle title="Pending notifications" count={notifications.length} />
      <CardList>
        {[...notifications]
          .sort((first, second) => first.fireAt - second.fireAt)
          .map(({ id, fireAt, payload: { title, body, subject } }) => (
            <MenuRow
              key={id}
              icon={subject.kind === 'timer' ? Timer : Bell}
              title={title}
              detail={`${body}\n${timeFormat.format(fireAt)}`}
              onPress={() => {
                onOpen();
                openNotificationSubject(subject);
              }}
            />
          ))}
      </CardList>
    </>
  );
}
