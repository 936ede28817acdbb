import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useAppState } from '../store/hooks';

/** Ignores a link that matches no route: the open screens stay, and a launch starts as usual. */
export function UnknownLinkRedirect(): ReactNode {
  const firstScreen = useAppState((state) => (state.profile ? '/' : '/onboarding'));
  useFocusEffect(
    useCallback(() => {
      if (router.canGoBack()) router.back();
      else router.replace(firstScreen);
    }, [firstScreen]),
  );
  return null;
}
