import { AMOUNT_PATTERN, parseAmount, RANGE_SEPARATOR_PATTERN } from './amount';

interface DurationMatch {
  seconds: number;
  startIndex: number;
  /** Exclusive, as in `String.prototype.slice`. */
  endIndex: number;
}

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

const UNIT = String.raw`(?:days?|hours?|hrs?|h|minutes?|mins?|seconds?|secs?)(?![a-z])`;
const FILLER = String.raw`(?:(?:more|further|extra|additional|full|good)\s+)?`;

/** Captures the lower bound and the unit of "20 minutes", "35 to 40 minutes" or "5 more mins". */
const NUMERIC_DURATION = new RegExp(
  String.raw`(${AMOUNT_PATTERN})(?:${RANGE_SEPARATOR_PATTERN}${AMOUNT_PATTERN})?\+?[\s-]*${FILLER}(${UNIT})`,
  'gi',
);
const BETWEEN_DURATION = new RegExp(
  String.raw`\bbetween\s+(${AMOUNT_PATTERN})\s+and\s+${AMOUNT_PATTERN}\s*(${UNIT})`,
  'gi',
);
const CLOCK_DURATION = /\b(\d{1,2})h([0-5]\d)(?:\s*min(?:ute)?s?|m)?\b/gi;

/** Durations without a numeral. "A second" is absent, because of "a second pan". */
const DURATION_IDIOMS: [pattern: RegExp, seconds: number][] = [
  [/\b(?:three[ -]quarters|3\/4) of an hour\b/gi, 2700],
  [/\b(?:a )?quarter (?:of an )?hour\b/gi, 900],
  [/(?:\bhalf|\b1\/2|½)[ -](?:an )?hour\b/gi, 1800],
  [/\bhalf a minute\b/gi, 30],
  [/\b(?:a )?couple (?:of )?(?:more )?hours\b/gi, 7200],
  [/\b(?:a )?couple (?:of )?(?:more )?min(?:ute)?s\b/gi, 120],
  [new RegExp(String.raw`\b(?:an?|another) ${FILLER}hour\b`, 'gi'), SECONDS_PER_HOUR],
  [new RegExp(String.raw`\b(?:a|another) ${FILLER}minute\b`, 'gi'), SECONDS_PER_MINUTE],
  [/\b(?:for a|another) day\b/gi, SECONDS_PER_DAY],
];

/** Text before an interval or a part of the step: its duration counts only if no other does. */
const SECONDARY_DURATION_PREFIX = /\b(?:every|last|final)\s+$/i;
/** Text before a limit, which is no reason to start a timer: "within 2 hours", "keeps for 3 days". */
const LIMIT_PREFIX =
  /\b(?:within|(?:keeps|will keep|lasts|will last)\b[^.,;]*for|(?:keeps?|store)\b[^.,;]*up to)\s+$/i;
const DAY_LIMIT_PREFIX = /\b(?:up to|(?:keep|store)\b[^.;]*)\s+$/i;

function getUnitSeconds(unit: string): number {
  if (/^d/i.test(unit)) return SECONDS_PER_DAY;
  if (/^h/i.test(unit)) return SECONDS_PER_HOUR;
  return /^m/i.test(unit) ? SECONDS_PER_MINUTE : 1;
}

function createDurationMatch(match: RegExpMatchArray, seconds: number): DurationMatch {
  const startIndex = match.index ?? 0;
  return { seconds: Math.round(seconds), startIndex, endIndex: startIndex + match[0].length };
}

function isLimit({ seconds, startIndex, endIndex }: DurationMatch, stepText: string): boolean {
  const prefix = stepText.slice(0, startIndex);
  if (/^[ -]old\b/i.test(stepText.slice(endIndex))) return true;
  return LIMIT_PREFIX.test(prefix) || (seconds >= SECONDS_PER_DAY && DAY_LIMIT_PREFIX.test(prefix));
}

/** Returns every candidate in text order. Candidates can overlap ("half an hour", "an hour"). */
function findCandidates(stepText: string): DurationMatch[] {
  const numericMatches = [BETWEEN_DURATION, NUMERIC_DURATION]
    .flatMap((pattern) => [...stepText.matchAll(pattern)])
    .map((match) => {
      const [, amount = '', unit = ''] = match;
      return createDurationMatch(match, parseAmount(amount) * getUnitSeconds(unit));
    });
  const clockMatches = [...stepText.matchAll(CLOCK_DURATION)].map((match) => {
    const [, hours, minutes] = match;
    const seconds = Number(hours) * SECONDS_PER_HOUR + Number(minutes) * SECONDS_PER_MINUTE;
    return createDurationMatch(match, seconds);
  });
  const idiomMatches = DURATION_IDIOMS.flatMap(([pattern, seconds]) =>
    [...stepText.matchAll(pattern)].map((match) => createDurationMatch(match, seconds)),
  );
  return [...clockMatches, ...numericMatches, ...idiomMatches]
    .filter((candidate) => candidate.seconds > 0 && !isLimit(candidate, stepText))
    .sort((first, second) => first.startIndex - second.startIndex);
}

/** Extends `duration` over what follows it: "and a half", "15 minutes" or a range's upper bound. */
function extendDuration(
  duration: DurationMatch,
  candidates: DurationMatch[],
  stepText: string,
): DurationMatch {
  const durationText = stepText.slice(duration.startIndex, duration.endIndex);
  const unitSeconds = getUnitSeconds(/[a-z]+$/i.exec(durationText)?.[0] ?? '');

  const half = /^ and a half\b/i.exec(stepText.slice(duration.endIndex));
  if (half) {
    const seconds = duration.seconds + Math.round(unitSeconds / 2);
    return { ...duration, seconds, endIndex: duration.endIndex + half[0].length };
  }

  const next = candidates.find(({ startIndex }) => startIndex >= duration.endIndex);
  if (!next) return duration;
  const separator = stepText.slice(duration.endIndex, next.startIndex);
  if (/^,?\s*(?:and\s+)?$/i.test(separator) && next.seconds < unitSeconds) {
    return { ...duration, seconds: duration.seconds + next.seconds, endIndex: next.endIndex };
  }
  const isRange = /^\s*(?:to|[-–—])\s*$/i.test(separator);
  return isRange ? { ...duration, endIndex: next.endIndex } : duration;
}

/** Finds the first duration in `stepText` and its position. A range yields its lower bound. */
export function findDuration(stepText: string): DurationMatch | undefined {
  const candidates = findCandidates(stepText);
  const duration =
    candidates.find(
      ({ startIndex }) => !SECONDARY_DURATION_PREFIX.test(stepText.slice(0, startIndex)),
    ) ?? candidates[0];
  return duration && extendDuration(duration, candidates, stepText);
}

export function parseDurationSeconds(stepText: string): number | undefined {
  return findDuration(stepText)?.seconds;
}
