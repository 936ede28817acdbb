import { router } from 'expo-router';
import { useEffect } from 'react';
import type { NotificationSubject } from '../../services/notifier/notifier';
import { useServices } from '../../store/hooks';

export function openNotificationSubject(subject: NotificationSubject): void {
  if (subject.kind === 'timer') {
    // Moves an open Cooking Mode to the top of the stack, in place of adding a second one.
    router.navigate('/cooking', { dangerouslySingular: true });
    return;
  }
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/recipes', params: { itemId: subject.itemId } });
}

/** Opens the screen of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToTaps(openNotificationSubject), [notifier]);
}
