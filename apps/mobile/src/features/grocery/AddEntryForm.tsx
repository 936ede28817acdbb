import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { RoundButton } from '../../components/RoundButton';
import type { KnownName } from '../../domain/grocery/completions';
import {
  entryFormSchema,
  MAX_QUANTITY_LENGTH,
  type GroceryInput,
} from '../../domain/grocery/grocery-entry';
import { addTypedEntry } from '../../store/grocery/add-entries';
import { useAction } from '../../store/hooks';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';
import { CompletionChips } from './CompletionChips';

const QUANTITY_FIELD_WIDTH = 76;

interface AddEntryFormProps {
  /** The normalized names that are in To buy. */
  listedNames: string[];
}

/** Keeps the keyboard open after each entry. Return on the empty field closes it. */
export function AddEntryForm({ listedNames }: AddEntryFormProps): ReactNode {
  const isStacked = useIsStacked();
  const add = useAction(addTypedEntry);
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const { control, handleSubmit, resetField, setFocus, formState } = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: { name: '', quantity: '' },
  });
  const [name, quantity] = useWatch({ control, name: ['name', 'quantity'] });
  const hasInput = name !== '' || quantity !== '';

  // Android's back button closes the keyboard without a blur event.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false));
    return () => subscription.remove();
  }, []);

  async function addEntry(input: GroceryInput): Promise<void> {
    // The quantity field is about to disappear, and would take the keyboard with it.
    setFocus('name');
    const outcome = await add(input);
    if (!outcome.ok) return;
    resetField('name');
    resetField('quantity');
  }

  function submitForm(): void {
    if (hasInput) void handleSubmit((input) => addEntry(input))();
    else Keyboard.dismiss();
  }

  function addCompletion(completion: KnownName): Promise<void> {
    const source = completion.isStaple ? 'staple' : 'manual';
    return addEntry({ name: completion.name, quantity, source });
  }

  const fieldProps = {
    isLabelHidden: true,
    autoCorrect: false,
    returnKeyType: 'done',
    submitBehavior: 'submit',
    onSubmitEditing: submitForm,
  } as const;

  return (
    <View style={styles.form}>
      <View style={[styles.fields, !isStacked && styles.fieldRow]}>
        <View style={!isStacked && styles.wideField}>
          <FormTextField
            control={control}
            name="name"
            label="Add an item"
            placeholder="Add an item"
            icon={hasInput ? undefined : Plus}
            onFocus={() => setIsKeyboardOpen(true)}
            error={hasInput ? formState.errors.name?.message : undefined}
            {...fieldProps}
          />
        </View>
        {hasInput && (
          <View style={styles.quantityRow}>
            <View style={isStacked ? styles.wideField : styles.narrowField}>
              <FormTextField
                control={control}
                name="quantity"
                label="Quantity (optional)"
                placeholder="Qty"
                maxLength={MAX_QUANTITY_LENGTH}
                autoCapitalize="none"
                {...fieldProps}
              />
            </View>
            <RoundButton label="Add to list" icon={Plus} variant="tonal" onPress={submitForm} />
          </View>
        )}
      </View>
      {(isKeyboardOpen || hasInput) && (
        <CompletionChips text={name} excludedNames={listedNames} onSelect={addCompletion} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  fields: { gap: spacing.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start' },
  wideField: { flex: 1 },
  quantityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowField: { width: QUANTITY_FIELD_WIDTH },
});
