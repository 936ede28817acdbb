import type { Mention } from './find-mentions';
import { splitTermList } from './food-groups';
import { PAUSE_TOKEN, STOP_TOKEN } from './tokenize';

/** Foods in an ingredient list, but in a step a stage or a shape of the recipe's own mixture. */
const INTERMEDIATE_TERMS = new Set(
  splitTermList(
    'dough, batter, crust, crumb, patty, loaf, curd, fillet, bone, breast, thigh, rib, wing',
  ),
);

/** Verbs that add no food. "Butter the dish" and "flour the board" do, so they are absent. */
const VERB_TERMS = new Set(
  splitTermList('toast, wrap, roll, crumble, mince, sandwich, stuffing, fish, cream'),
);
/** These follow "and" as foods too often to be read as verbs there: "berries and cream for dessert". */
const OBJECT_REQUIRING_VERBS = new Set(['fish', 'cream']);

const TOKENS_BEFORE_VERB = new Set([
  PAUSE_TOKEN,
  STOP_TOKEN,
  ...splitTermList('and, or, then, to, them, it'),
]);
const OBJECT_TOKENS = new Set(splitTermList('the, it, them, each, together, up, out'));

function isVerb({ term, startIndex }: Mention, tokens: string[]): boolean {
  if (!VERB_TERMS.has(term.text)) return false;
  const previousToken = tokens[startIndex - 1] ?? STOP_TOKEN;
  const nextToken = tokens[startIndex + 1] ?? STOP_TOKEN;
  if (!TOKENS_BEFORE_VERB.has(previousToken) && !previousToken.endsWith('ly')) return false;
  if (OBJECT_REQUIRING_VERBS.has(term.text)) return OBJECT_TOKENS.has(nextToken);
  const endsList = ['and', 'or'].includes(previousToken) && nextToken === STOP_TOKEN;
  return !endsList;
}

/** Returns true when `mention`, in a title or a step, does not bring a food into the recipe. */
export function isIncidentalMention(mention: Mention, tokens: string[]): boolean {
  return INTERMEDIATE_TERMS.has(mention.term.text) || isVerb(mention, tokens);
}
