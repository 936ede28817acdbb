import type { IllustrationName } from '../../components/illustration-files';
import type { PersonalityType } from '../../domain/progress/personality';
import type { ToneName } from '../../theme/colors';

interface PersonalityDescription {
  title: string;
  summary: string;
  tip: string;
  illustration: IllustrationName;
  tone: ToneName;
}

export const PERSONALITY_DESCRIPTIONS: Record<PersonalityType, PersonalityDescription> = {
  meal_prepper: {
    title: 'Meal Prepper',
    summary: 'You turn what is in the fridge into proper meals.',
    tip: 'Cook once, eat twice: freeze a portion on the day you make it.',
    illustration: 'bento-box',
    tone: 'primary',
  },
  snacker: {
    title: 'Snacker',
    summary: 'You graze your way through the fridge, a little at a time.',
    tip: 'Keep an "eat me first" box at eye level for your next visit.',
    illustration: 'popcorn',
    tone: 'use_soon',
  },
  impulse_buyer: {
    title: 'Impulse Buyer',
    summary: 'You shop with curiosity, and good things catch your eye.',
    tip: 'Scan before you shop, and give each new find a meal to go in.',
    illustration: 'shopping-bags',
    tone: 'frozen',
  },
};
