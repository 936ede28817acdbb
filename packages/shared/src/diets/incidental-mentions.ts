import type { Mention } from './find-mentions';
import { splitTermList } from './food-groups';
import { PAUSE_TOKEN, STOP_TOKEN } from './tokenize';

/**
 * Foods in an ingredient list, but in a step a stage of the recipe's own mixture ("the dough"), a
 * part of a listed food ("the bones") or an ordinary word ("a dab of", "poke holes").
 */
const AMBIGUOUS_TERMS = new Set(
  splitTermList(`dough, batter, crust, crumb, patty, loaf, curd, fillet, bone, cheek, knuckle,
    chop, chuck, dab, poke, paint, glue, smelt, perch, cleaner, dripping, milky, skimmed, hot pot,
    sub, elbow, slider, soldier`),
);

/** Verbs that add no food. "Butter the dish" and "flour the board" do, so they are absent. */
const VERB_TERMS = new Set(
  splitTermList('toast, wrap, roll, crumble, mince, sandwich, fish, cream'),
);
/** These are verbs only before an object, unlike in "berries and cream for dessert". */
const OBJECT_REQUIRING_VERBS = new Set(['fish', 'cream']);
const OBJECT_TOKENS = new Set(splitTermList('the, it, them, each, together, out'));
const TOKENS_BEFORE_VERB = new Set([
  PAUSE_TOKEN,
  STOP_TOKEN,
  ...splitTermList('and, or, then, to, them, it, they, will, not, dry'),
]);

/** Matches the tokens before a comparison: "until it resembles coarse breadcrumbs". */
const COMPARISON_PREFIX =
  /(?:resemble|resembling|look like|(?:size|texture|consistency|thickness) of)(?: an?)?(?: (?:coarse|fine|thick|thin|large|small|single|double))?$/;
const COMPARISON_PREFIX_TOKEN_COUNT = 4;

function isVerb({ term, startIndex }: Mention, tokens: string[]): boolean {
  if (!VERB_TERMS.has(term.text)) return false;
  const previousToken = tokens[startIndex - 1] ?? STOP_TOKEN;
  const nextToken = tokens[startIndex + 1] ?? STOP_TOKEN;
  if (OBJECT_TOKENS.has(nextToken) && !OBJECT_TOKENS.has(previousToken)) return true;
  if (OBJECT_REQUIRING_VERBS.has(term.text)) return false;

  const isInList = [PAUSE_TOKEN, 'and', 'or'].includes(previousToken);
  if (isInList && hasServingPhraseBefore(tokens, startIndex)) return false;
  return TOKENS_BEFORE_VERB.has(previousToken) || previousToken.endsWith('ly');
}

/** In "serve with salad and toast", what follows "and" is one more thing to serve. */
function hasServingPhraseBefore(tokens: string[], index: number): boolean {
  const precedingTokens = tokens.slice(0, index);
  const sentence = precedingTokens.slice(precedingTokens.lastIndexOf(STOP_TOKEN) + 1);
  return sentence.some((token) => ['serve', 'served', 'eat', 'enjoy'].includes(token));
}

function isComparison({ term, startIndex }: Mention, tokens: string[]): boolean {
  const prefix = tokens.slice(Math.max(0, startIndex - COMPARISON_PREFIX_TOKEN_COUNT), startIndex);
  const nextToken = tokens[startIndex + term.words.length];
  return nextToken === 'sized' || nextToken === 'size' || COMPARISON_PREFIX.test(prefix.join(' '));
}

/** Returns true when `mention`, in a title or a step, does not bring a food into the recipe. */
export function isIncidentalMention(mention: Mention, tokens: string[]): boolean {
  return (
    AMBIGUOUS_TERMS.has(mention.term.text) ||
    isVerb(mention, tokens) ||
    isComparison(mention, tokens)
  );
}
