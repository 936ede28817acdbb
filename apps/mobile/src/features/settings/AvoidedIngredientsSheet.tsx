import { AVOIDABLE_GROUP_NAMES } from '@crisper/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import isDeepEqual from 'fast-deep-equal';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { ChipRow, ChoiceChip } from '../../components/ChoiceChip';
import { Footnote } from '../../components/Footnote';
import { FormTextField } from '../../components/FormTextField';
import { RoundButton } from '../../components/RoundButton';
import { Sheet } from '../../components/Sheet';
import {
  addIngredients,
  AVOIDED_LIMIT_MESSAGE,
  avoidedNamesInputSchema,
  includesIngredient,
  removeIngredient,
} from '../../domain/avoided-ingredients';
import { useAction, useAppState } from '../../store/hooks';
import { selectProfile, updateProfile } from '../../store/profile';

const formSchema = z.object({ typedNames: avoidedNamesInputSchema });

export function AvoidedIngredientsSheet({ onClose }: { onClose(): void }): ReactNode {
  const savedNames = useAppState(selectProfile).avoidedIngredients;
  const saveChanges = useAction(updateProfile);
  const [names, setNames] = useState(savedNames);
  const { control, formState, handleSubmit, reset, setError, clearErrors } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { typedNames: '' },
  });

  /** Returns the new list, or undefined when it has no room. */
  function addNames(addedNames: string[]): string[] | undefined {
    const nextNames = addIngredients(names, addedNames);
    if (nextNames) setNames(nextNames);
    else setError('typedNames', { message: AVOIDED_LIMIT_MESSAGE });
    return nextNames;
  }

  function removeName(name: string): void {
    setNames(removeIngredient(names, name));
    clearErrors();
  }

  const addTypedNames = handleSubmit(({ typedNames }) => {
    if (addNames(typedNames)) reset();
  });

  // Text that was typed but not yet added is saved too.
  const saveNames = handleSubmit(async ({ typedNames }) => {
    const avoidedIngredients = addNames(typedNames);
    if (avoidedIngredients && (await saveChanges({ avoidedIngredients })).ok) onClose();
  });

  return (
    <Sheet
      title="Ingredients to avoid"
      subtitle="Recipes will leave these out."
      onClose={onClose}
      hasUnsavedInput={formState.isDirty || !isDeepEqual(names, savedNames)}
      footer={<ActionButton label="Save" onPress={saveNames} />}
    >
      <FormTextField
        control={control}
        name="typedNames"
        label="Add an ingredient"
        placeholder="Coriander, olives…"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => addTypedNames()}
        accessory={<RoundButton label="Add" icon={Plus} variant="plain" onPress={addTypedNames} />}
      />
      <ChipRow>
        {names
          .filter((name) => !includesIngredient(AVOIDABLE_GROUP_NAMES, name))
          .reverse()
          .map((name) => (
            <ChoiceChip
              key={name}
              role="button"
              label={name}
              accessibilityLabel={`Remove ${name}`}
              icon={X}
              isSelected
              onPress={() => removeName(name)}
            />
          ))}
        {AVOIDABLE_GROUP_NAMES.map((name) => {
          const isAvoided = includesIngredient(names, name);
          return (
            <ChoiceChip
              key={name}
              role="checkbox"
              label={name}
              icon={isAvoided ? Check : Plus}
              isSelected={isAvoided}
              onPress={() => (isAvoided ? removeName(name) : addNames([name]))}
            />
          );
        })}
      </ChipRow>
      <Footnote>
        A group covers its members, so Nuts leaves out walnuts and pesto. With an allergy, always
        check recipes and labels yourself.
      </Footnote>
    </Sheet>
  );
}
