import { findDuration } from '@crisper/shared';
import { formatCount } from '../wording';

function splitSeconds(totalSeconds: number): Record<'hour' | 'minute' | 'second', number> {
  return {
    hour: Math.floor(totalSeconds / 3600),
    minute: Math.floor(totalSeconds / 60) % 60,
    second: totalSeconds % 60,
  };
}

/** "4:05", "1:30:00". */
export function formatCountdown(totalSeconds: number): string {
  const { hour, minute, second } = splitSeconds(totalSeconds);
  const [first, ...rest] = hour > 0 ? [hour, minute, second] : [minute, second];
  return [first, ...rest.map((value) => String(value).padStart(2, '0'))].join(':');
}

/** "4 minutes 5 seconds": a screen reader says "4:05" as a time of day. */
export function describeDuration(totalSeconds: number): string {
  return Object.entries(splitSeconds(totalSeconds))
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' ');
}

/** Returns `stepText` from the sentence that has the duration, which says what is being timed. */
export function findTimedSentence(stepText: string): string {
  const sentenceEndIndex = stepText.lastIndexOf('. ', findDuration(stepText)?.startIndex ?? 0);
  return sentenceEndIndex === -1 ? stepText : stepText.slice(sentenceEndIndex + 1).trim();
}
