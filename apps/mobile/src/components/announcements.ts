import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes a screen reader say `text` on mount, and whenever it changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Makes VoiceOver say each change of `text`. Use it beside `aria-live`, which iOS ignores. */
export function useIosLiveRegion(text: string | undefined): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== undefined && text !== previousText.current) {
      // Queued, so that it follows what VoiceOver says about the control that caused the change.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousText.current = text;
  }, [text]);
}
