import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { SETUP_QUESTIONS } from '../../components/profile/setup-questions';
import { Sheet } from '../../components/Sheet';
import type { SetupAnswers } from '../../domain/profile';
import { useAction, useAppState } from '../../store/hooks';
import { selectProfile, updateProfile } from '../../store/profile';

interface AnswerSheetProps {
  field: keyof SetupAnswers;
  onClose(): void;
}

/** Asks one setup question again. */
export function AnswerSheet({ field, onClose }: AnswerSheetProps): ReactNode {
  const { title, subtitle, AnswerInput } = SETUP_QUESTIONS[field];
  const profile = useAppState(selectProfile);
  const saveChanges = useAction(updateProfile);
  const [changes, setChanges] = useState<Partial<SetupAnswers>>({});
  const answers = { ...profile, ...changes };

  async function saveAnswer(): Promise<void> {
    if ((await saveChanges(changes)).ok) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      hasUnsavedInput={!isDeepEqual(answers, profile)}
      footer={<ActionButton label="Save" onPress={saveAnswer} />}
    >
      <AnswerInput answers={answers} onChange={setChanges} />
    </Sheet>
  );
}
