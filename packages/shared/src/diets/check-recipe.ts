import {
  type Diet,
  type DietaryRestrictions,
  DIETS,
  type RecipeSuggestion,
} from '../contracts/recipes';
import { createExclusions, type Exclusions, findExcludedTerms } from './exclusions';
import { findMentions, type Mention } from './find-mentions';
import { isIncidentalMention } from './incidental-mentions';
import { tokenizeText } from './tokenize';
import { hasUncheckedContent } from './unknown-dishes';

type RecipeText = Pick<RecipeSuggestion, 'title' | 'ingredients' | 'steps'>;

/** An ingredient name, the title or a step, with the mentions that add a food to the recipe. */
interface Passage {
  ingredientName?: string;
  tokens: string[];
  mentions: Mention[];
}

function parsePassage(text: string): Passage {
  const tokens = tokenizeText(text);
  return { tokens, mentions: findMentions(tokens) };
}

/** The title names what the recipe makes before "with"; what follows may be bought ready-made. */
function findDishesMade({ tokens, mentions }: Passage): Mention[] {
  const endIndex = tokens.includes('with') ? tokens.indexOf('with') : tokens.length;
  return mentions.filter(
    ({ term, startIndex, isSubstitute }) => startIndex < endIndex && (term.isDish || isSubstitute),
  );
}

/**
 * Drops the mentions in the title and steps that refer to a listed ingredient ("the milk" for oat
 * milk) or to the dish being made, because the ingredient list already says what those contain.
 */
function parseRecipe(recipe: RecipeText): Passage[] {
  const ingredients = recipe.ingredients.map(({ name }) => ({
    ...parsePassage(name),
    ingredientName: name,
  }));
  const title = parsePassage(recipe.title);
  const referenceTerms = new Set(
    [...ingredients.flatMap(({ mentions }) => mentions), ...findDishesMade(title)].flatMap(
      ({ term }) => [term.text, ...term.genericTerms],
    ),
  );

  const prose = [title, ...recipe.steps.map(({ text }) => parsePassage(text))].map(
    ({ tokens, mentions }) => ({
      tokens,
      mentions: mentions.filter(
        (mention) =>
          !referenceTerms.has(mention.term.text) && !isIncidentalMention(mention, tokens),
      ),
    }),
  );
  return [...ingredients, ...prose];
}

function findPassageViolations(passages: Passage[], exclusions: Exclusions): string[] {
  const violations: string[] = [];
  const reportedTerms = new Set<string>();
  for (const { ingredientName, tokens, mentions } of passages) {
    const terms = findExcludedTerms(tokens, mentions, exclusions);
    if (ingredientName === undefined) {
      violations.push(...terms.filter((term) => !reportedTerms.has(term)));
    } else if (terms.length > 0) {
      violations.push(ingredientName);
      terms.forEach((term) => reportedTerms.add(term));
    }
  }
  return [...new Set(violations)];
}

/** Returns the ingredient names, then the terms in the title and steps, that break `restrictions`. */
export function findRecipeViolations(
  recipe: RecipeText,
  restrictions: DietaryRestrictions,
): string[] {
  return findPassageViolations(parseRecipe(recipe), createExclusions(restrictions));
}

/** Returns every diet that `recipe` is known to fit, in the order of `DIETS`. */
export function deriveDietTags(recipe: RecipeText): Diet[] {
  const passages = parseRecipe(recipe);
  return DIETS.filter((diet) => {
    const restrictions = { diets: [diet] };
    return (
      findPassageViolations(passages, createExclusions(restrictions)).length === 0 &&
      !recipe.ingredients.some((ingredient) => hasUncheckedContent(ingredient, restrictions))
    );
  });
}
