import { useState, type ReactNode } from 'react';
import { navigateBack } from '../../components/navigation';
import type { SetupAnswers } from '../../domain/profile';
import { useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import { SetupSteps } from './SetupSteps';

/** Asks the setup questions again, after Delete all data. */
export function SetupScreen(): ReactNode {
  const { householdSize, shoppingFrequency, diets, cookingStyle } = useAppState(selectProfile);
  const [answers, setAnswers] = useState<SetupAnswers>({
    householdSize,
    shoppingFrequency,
    diets,
    cookingStyle,
  });
  return (
    <SetupSteps
      answers={answers}
      onChange={setAnswers}
      onExit={navigateBack}
      onFinished={navigateBack}
    />
  );
}
