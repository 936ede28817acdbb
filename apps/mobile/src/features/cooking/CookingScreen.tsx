import { useKeepAwake } from 'expo-keep-awake';
import { router, Stack, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { hasRunningTimer, type CookingSession } from '../../domain/cooking/session';
import { goToStep, loadCookingSession } from '../../store/cooking/session';
import { useAction, useServices } from '../../store/hooks';
import { useQuery } from '../../store/use-query';
import { spacing } from '../../theme/metrics';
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
  const { clock } = useServices();
  const showStep = useAction(goToStep);
  const { stepIndex, steps } = session;
  const isLastStep = stepIndex === steps.length - 1;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <ScreenLayout
      hasOwnScrolling
      header={<CookingHeader session={session} onShowRecipe={() => setOpenSheet('recipe')} />}
      footer={
        // These labels are short enough to share a line at any text size.
        <View style={styles.buttons}>
          <ActionButton
            label="Back"
            variant="outlined"
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
            style={styles.button}
          />
          <ActionButton
            label={isLastStep ? 'Finish' : 'Next'}
            onPress={() => (isLastStep ? setOpenSheet('finish') : showStep(stepIndex + 1))}
            style={styles.button}
          />
        </View>
      }
    >
      <StepPage key={stepIndex} session={session} onSelectStep={showStep} />
      <OtherTimers session={session} onSelectStep={showStep} />
      {openSheet === 'recipe' && <RecipeSheet session={session} onClose={closeSheet} />}
      {openSheet === 'finish' && <FinishSheet session={session} onClose={closeSheet} />}
      {openSheet === undefined && hasRunningTimer(session, clock.getMoment().now) && (
        <ExactAlarmOffer />
      )}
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
