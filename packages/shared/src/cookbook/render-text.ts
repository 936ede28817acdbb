import { capitalizeText, joinNames, shortenName, singularizeName } from './food-names';
import { getCookingProfile } from './foods/cooking-profiles';
import type { CookingProfile, FilledTemplate } from './types';

/** Matches `{onion, vegetables.soft}` and `{prep: vegetables}`. */
const PLACEHOLDER = /\{(?:(prep|minutes|doneness): )?([^}]+)\}/g;
const SENTENCE_BOUNDARY = /(?<=\.) /;
/** In a title, a name stays plural before this: "Steamed mussels with leeks". */
const PHRASE_END = /^($| (with|on|in) )/;
const MAX_TITLE_NAME_COUNT = 2;

type ProfileField = 'prep' | 'minutes' | 'doneness';
type NamedProfile = CookingProfile & { name: string };

function resolveReferences(references: string, { slots }: FilledTemplate): NamedProfile[] {
  return references.split(', ').flatMap((reference) => {
    const [key = '', texture] = reference.split('.');
    const filledSlot = slots[key];
    if (!filledSlot) throw new Error(`Placeholder {${references}} names an unknown slot: ${key}`);

    return filledSlot.foods
      .map((food) => {
        const profile = getCookingProfile(food);
        return {
          ...profile,
          name: shortenName(food.name),
          prep: filledSlot.slot.prep ?? profile.prep,
        };
      })
      .filter((profile) => texture === undefined || profile.texture === texture);
  });
}

/** Foods with the same instruction share a sentence: "Slice the leeks and mushrooms". */
function renderPrep(profiles: NamedProfile[]): string {
  const namesByPrep = new Map<string, string[]>();
  for (const { name, prep } of profiles) {
    if (prep) namesByPrep.set(prep, [...(namesByPrep.get(prep) ?? []), name]);
  }
  return [...namesByPrep].map(([prep, names]) => prep.replace('*', joinNames(names))).join('. ');
}

function renderPlaceholder(profiles: NamedProfile[], field?: ProfileField): string {
  if (field === undefined) return joinNames(profiles.map(({ name }) => name));
  if (field === 'prep') return renderPrep(profiles);
  return String(profiles[0]?.[field] ?? '');
}

function renderSentence(sentence: string, filledTemplate: FilledTemplate): string {
  let hasEmptyPlaceholder = false;
  const text = sentence.replace(
    PLACEHOLDER,
    (_match, field: ProfileField | undefined, references: string) => {
      const value = renderPlaceholder(resolveReferences(references, filledTemplate), field);
      if (value === '') hasEmptyPlaceholder = true;
      return value;
    },
  );
  return hasEmptyPlaceholder ? '' : text;
}

/** Omits each sentence that has an empty placeholder, and each step that has no sentence left. */
export function renderSteps(filledTemplate: FilledTemplate): string[] {
  return filledTemplate.template.steps
    .map((step) =>
      step
        .split(SENTENCE_BOUNDARY)
        .map((sentence) => renderSentence(sentence, filledTemplate))
        .filter(Boolean)
        .join(' '),
    )
    .filter(Boolean);
}

/** Skips a name that only narrows an earlier one, to avoid "pepper and red pepper". */
function selectTitleNames(profiles: NamedProfile[]): string[] {
  return profiles
    .map(({ name }) => name)
    .filter(
      (name, index, names) => !names.slice(0, index).some((other) => name.endsWith(` ${other}`)),
    )
    .slice(0, MAX_TITLE_NAME_COUNT);
}

export function renderTitle(filledTemplate: FilledTemplate): string {
  const pattern = filledTemplate.template.title;
  const title = pattern.replace(
    PLACEHOLDER,
    (placeholder: string, _field, references: string, offset: number) => {
      const names = selectTitleNames(resolveReferences(references, filledTemplate));
      const endsPhrase = PHRASE_END.test(pattern.slice(offset + placeholder.length));
      return joinNames(endsPhrase ? names : names.map(singularizeName));
    },
  );
  return capitalizeText(title);
}
