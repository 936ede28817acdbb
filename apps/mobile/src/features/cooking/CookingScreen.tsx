import { useKeepAwake } from 'expo-keep-awake';
import { router, Stack, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { CookingSession } from '../../domain/cooking/session';
import { goToStep, loadCookingSession } from '../../store/cooking/session';
import { useAction } from '../../store/hooks';
import { useQuery } from '../../store/use-query';
import { CookingHeader } from './CookingHeader';
import { ExactAlarmOffer } from './ExactAlarmOffer';
import { FinishSheet } from './FinishSheet';
import { OtherTimers } from './OtherTimers';
import { RecipeSheet } from './RecipeSheet';
import { StepPage } from './StepPage';

function CookingSteps({ session }: { session: CookingSession }): ReactNode {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [openSheet, setOpenSheet] = useState<'recipe' | 'finish'>();
  const showStep = useAction(goToStep);
  const { stepIndex, steps } = session;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <ScreenLayout
      hasOwnScrolling
      header={<CookingHeader session={session} onShowRecipe={() => setOpenSheet('recipe')} />}
      footer={
        <ButtonRow>
          <ActionButton
            label="Back"
            variant="outlined"
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
          />
          {stepIndex < steps.length - 1 ? (
            <ActionButton label="Next" onPress={() => showStep(stepIndex + 1)} />
          ) : (
            <ActionButton label="Finish" onPress={() => setOpenSheet('finish')} />
          )}
        </ButtonRow>
      }
    >
      <StepPage key={stepIndex} session={session} onSelectStep={showStep} />
      <OtherTimers session={session} onSelectStep={showStep} />
      {openSheet === 'recipe' && <RecipeSheet session={session} onClose={closeSheet} />}
      {openSheet === 'finish' && <FinishSheet session={session} onClose={closeSheet} />}
      {openSheet === undefined && session.timers.length > 0 && <ExactAlarmOffer />}
    </ScreenLayout>
  );
}

export function CookingScreen(): ReactNode {
  const session = useQuery(loadCookingSession);

  // Finish, Stop and a link or notification that outlived its session all lead Home.
  useFocusEffect(
    useCallback(() => {
      if (session === null) router.dismissTo('/');
    }, [session]),
  );

  return (
    <>
      {/* A swipe changes the step, so it must not also leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {session && <CookingSteps session={session} />}
    </>
  );
}
