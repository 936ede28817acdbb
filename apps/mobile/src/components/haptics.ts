import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Marks a capture, a check-off or a timer event. A phone without haptics does nothing. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
