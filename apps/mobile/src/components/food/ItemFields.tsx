import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';
import type { itemFormSchema } from '../../domain/items/item-input';
import { DaysField } from '../DaysField';
import { FormTextField } from '../FormTextField';

interface ItemFieldsProps {
  control: Control<z.input<typeof itemFormSchema>, unknown, z.output<typeof itemFormSchema>>;
  isNewItem: boolean;
  onSubmit(): void;
}

/** The name and days of a food that the user adds or corrects. */
export function ItemFields({ control, isNewItem, onSubmit }: ItemFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="For example, cheddar"
        autoFocus={isNewItem}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      <DaysField
        control={control}
        name="days"
        label={isNewItem ? 'Days left (optional)' : 'Days left'}
        hint={isNewItem ? 'Leave it empty for the usual time that this food keeps.' : undefined}
      />
    </>
  );
}
