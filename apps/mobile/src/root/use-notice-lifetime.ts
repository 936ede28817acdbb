import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppContext, useAppState } from '../store/hooks';
import { dismissNotice } from '../store/notices';

const BRIEF_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

/** Announces each notice once and dismisses it on time, whichever screens show it meanwhile. */
export function useNoticeLifetime(): void {
  const context = useAppContext();
  const notice = useAppState((state) => state.notice);

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const durationMs = notice.undo || notice.isError ? LONG_DURATION_MS : BRIEF_DURATION_MS;
    const timeoutId = setTimeout(() => dismissNotice(context), durationMs);
    return () => clearTimeout(timeoutId);
  }, [context, notice]);
}
