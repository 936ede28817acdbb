import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useAppState } from '../store/hooks';

/** Leads from a link that matches no route to Home, or to onboarding until that is finished. */
export function UnknownLinkRedirect(): ReactNode {
  const href = useAppState((state) => (state.profile ? '/' : '/onboarding'));
  // `Redirect` would stack a second copy of the screens that are already open.
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
