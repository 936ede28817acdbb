import { COOKING_STYLES, DIETS, MAX_HOUSEHOLD_SIZE, type Diet } from '@crisper/shared';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHOPPING_FREQUENCIES, type SetupAnswers } from '../../domain/profile';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { OptionCard } from '../OptionCard';
import { Pip } from '../Pip';
import { Stepper } from '../Stepper';
import { ThemedText } from '../ThemedText';
import {
  COOKING_STYLE_OPTIONS,
  describeHouseholdSize,
  DIET_OPTIONS,
  NO_DIET_OPTION,
  SHOPPING_FREQUENCY_OPTIONS,
} from './profile-options';

interface AnswerInputProps {
  answers: SetupAnswers;
  onChange(changes: Partial<SetupAnswers>): void;
}

export interface SetupQuestion {
  title: string;
  subtitle: string;
  AnswerInput: ComponentType<AnswerInputProps>;
}

const PIP_ROW_HEIGHT = 132;

function getPipSize(householdSize: number): number {
  if (householdSize <= 2) return 112;
  return householdSize <= 4 ? 62 : 48;
}

function HouseholdSizeInput({ answers: { householdSize }, onChange }: AnswerInputProps): ReactNode {
  return (
    <Card style={styles.householdCard}>
      <View style={styles.pipRow}>
        {Array.from({ length: householdSize }, (_, index) => (
          <Pip key={index} size={getPipSize(householdSize)} />
        ))}
      </View>
      <Stepper
        unit="people"
        variant="display"
        value={householdSize}
        min={1}
        max={MAX_HOUSEHOLD_SIZE}
        onChange={(value) => onChange({ householdSize: value })}
      />
      <ThemedText tone="neutral" isCentred>
        {describeHouseholdSize(householdSize)}
      </ThemedText>
    </Card>
  );
}

function ShoppingFrequencyInput({ answers, onChange }: AnswerInputProps): ReactNode {
  return (
    <View role="radiogroup" style={styles.options}>
      {SHOPPING_FREQUENCIES.map((shoppingFrequency) => (
        <OptionCard
          key={shoppingFrequency}
          {...SHOPPING_FREQUENCY_OPTIONS[shoppingFrequency]}
          role="radio"
          isSelected={answers.shoppingFrequency === shoppingFrequency}
          onPress={() => onChange({ shoppingFrequency })}
        />
      ))}
    </View>
  );
}

function DietsInput({ answers: { diets }, onChange }: AnswerInputProps): ReactNode {
  const toggleDiet = (toggledDiet: Diet): Diet[] =>
    DIETS.filter((diet) => (diet === toggledDiet ? !diets.includes(diet) : diets.includes(diet)));
  return (
    <View style={styles.options}>
      {DIETS.map((diet) => (
        <OptionCard
          key={diet}
          {...DIET_OPTIONS[diet]}
          role="checkbox"
          isSelected={diets.includes(diet)}
          onPress={() => onChange({ diets: toggleDiet(diet) })}
        />
      ))}
      <OptionCard
        {...NO_DIET_OPTION}
        role="checkbox"
        isSelected={diets.length === 0}
        onPress={() => onChange({ diets: [] })}
      />
    </View>
  );
}

function CookingStyleInput({ answers, onChange }: AnswerInputProps): ReactNode {
  return (
    <View role="radiogroup" style={styles.options}>
      {COOKING_STYLES.map((cookingStyle) => (
        <OptionCard
          key={cookingStyle}
          {...COOKING_STYLE_OPTIONS[cookingStyle]}
          role="radio"
          isSelected={answers.cookingStyle === cookingStyle}
          onPress={() => onChange({ cookingStyle })}
        />
      ))}
    </View>
  );
}

/** The questions of onboarding, which Settings asks again one at a time. */
export const SETUP_QUESTIONS: Record<keyof SetupAnswers, SetupQuestion> = {
  householdSize: {
    title: 'How many do you cook for?',
    subtitle: 'Recipes will be sized to match.',
    AnswerInput: HouseholdSizeInput,
  },
  shoppingFrequency: {
    title: 'How often do you shop?',
    subtitle: 'It helps predict what will run low.',
    AnswerInput: ShoppingFrequencyInput,
  },
  diets: {
    title: 'How does your household eat?',
    subtitle: 'Pick any. Every recipe will follow them.',
    AnswerInput: DietsInput,
  },
  cookingStyle: {
    title: 'How do you like to cook?',
    subtitle: 'Recipe ideas will lean this way.',
    AnswerInput: CookingStyleInput,
  },
};

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  householdCard: { padding: spacing.xl, gap: spacing.xs },
  pipRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    minHeight: PIP_ROW_HEIGHT,
    marginBottom: spacing.md,
  },
});
