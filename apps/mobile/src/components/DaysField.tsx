import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../domain/wording';
import { spacing } from '../theme/metrics';
import { ChipRow, ChoiceChip } from './ChoiceChip';
import { FormTextField } from './FormTextField';

const PRESET_DAYS = [1, 3, 7, 14];

interface DaysFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label?: string;
  placeholder?: string;
  hint?: string;
}

/** A form field for days left, with one-tap presets. Validate it with `daysInputSchema`. */
export function DaysField<Input extends FieldValues, Output>({
  label = 'Days left',
  ...fieldProps
}: DaysFieldProps<Input, Output>): ReactNode {
  const { value, onChange } = useController(fieldProps).field;
  return (
    <View style={styles.field}>
      <FormTextField label={label} inputMode="numeric" selectTextOnFocus {...fieldProps} />
      <ChipRow>
        {PRESET_DAYS.map((dayCount) => (
          <ChoiceChip
            key={dayCount}
            label={formatCount(dayCount, 'day')}
            isSelected={value === String(dayCount)}
            onPress={() => onChange(String(dayCount))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
