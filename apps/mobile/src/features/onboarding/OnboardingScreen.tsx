import { useState, type ReactNode } from 'react';
import { DEFAULT_SETUP_ANSWERS } from '../../domain/profile';
import { SetupSteps } from './SetupSteps';
import { WelcomeStep } from './WelcomeStep';

/** First launch. Saving the Profile makes the root layout show Home. */
export function OnboardingScreen(): ReactNode {
  const [answers, setAnswers] = useState(DEFAULT_SETUP_ANSWERS);
  const [hasStarted, setHasStarted] = useState(false);

  if (!hasStarted) return <WelcomeStep onStart={() => setHasStarted(true)} />;
  return <SetupSteps answers={answers} onChange={setAnswers} onExit={() => setHasStarted(false)} />;
}
