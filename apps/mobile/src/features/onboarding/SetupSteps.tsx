import { Stack } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useAnnouncement } from '../../components/announcements';
import { SETUP_QUESTIONS } from '../../components/profile/setup-questions';
import { RoundButton } from '../../components/RoundButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StepProgress } from '../../components/StepProgress';
import { ThemedText } from '../../components/ThemedText';
import { useBackButton } from '../../components/use-back-button';
import type { SetupAnswers } from '../../domain/profile';
import { useAction } from '../../store/hooks';
import { finishOnboarding } from '../../store/profile';
import { spacing } from '../../theme/metrics';
import { PermissionCards } from './PermissionCards';

const QUESTIONS = Object.values(SETUP_QUESTIONS);
const STEP_COUNT = QUESTIONS.length + 1;
const PERMISSIONS_STEP = {
  title: 'Two things to switch on',
  subtitle: 'You can change either of them later.',
};

interface SetupStepsProps {
  answers: SetupAnswers;
  onChange(answers: SetupAnswers): void;
  /** The user went back from the first step. */
  onExit(): void;
  onFinished?: () => void;
}

/** One question a step, then the permissions. */
export function SetupSteps({ answers, onChange, onExit, onFinished }: SetupStepsProps): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const saveAnswers = useAction(finishOnboarding);
  const question = QUESTIONS[stepIndex];
  const { title, subtitle } = question ?? PERMISSIONS_STEP;

  function goBack(): void {
    if (stepIndex === 0) onExit();
    else setStepIndex(stepIndex - 1);
  }

  async function finishSetup(): Promise<void> {
    if ((await saveAnswers(answers)).ok) onFinished?.();
  }

  useBackButton(goBack);
  useAnnouncement(title);

  return (
    <ScreenLayout
      key={stepIndex}
      header={
        <View style={styles.header}>
          <RoundButton label="Back" icon={ChevronLeft} onPress={goBack} />
          <View style={styles.progress}>
            <StepProgress stepIndex={stepIndex} stepCount={STEP_COUNT} />
          </View>
          <ThemedText aria-hidden variant="secondary" tone="neutral">
            {stepIndex + 1}/{STEP_COUNT}
          </ThemedText>
        </View>
      }
      footer={
        question ? (
          <ActionButton label="Continue" onPress={() => setStepIndex(stepIndex + 1)} />
        ) : (
          <ActionButton label="Finish" onPress={finishSetup} />
        )
      }
    >
      {/* On iOS a swipe back would leave the screen, with the answers of all earlier steps. */}
      <Stack.Screen options={{ gestureEnabled: stepIndex === 0 }} />
      <View style={styles.titles}>
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <ThemedText tone="neutral">{subtitle}</ThemedText>
      </View>
      {question ? (
        <question.AnswerInput
          answers={answers}
          onChange={(changes) => onChange({ ...answers, ...changes })}
        />
      ) : (
        <PermissionCards />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
  titles: { gap: spacing.xs, marginTop: spacing.md, marginBottom: spacing.sm },
});
