// Controls bound to the surrounding react-hook-form `FormProvider` by field name.
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChipSelect, type ChipSelectProps } from '../controls/chip-select';
import { FieldError } from '../controls/field-error';
import { Stepper, type StepperProps } from '../controls/stepper';
import { TextField, type TextFieldProps } from '../controls/text-field';
import { DateRow, type DateRowProps } from '../pickers/date-row';

type BoundProps<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormStepper({ name, ...props }: BoundProps<StepperProps>): ReactElement {
  const { field } = useController({ name });
  return <Stepper value={field.value} onChange={field.onChange} {...props} />;
}

export function FormDateRow({ name, ...props }: BoundProps<DateRowProps>): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <DateRow
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** With `isOptional`, pressing the selected chip sets the field to null. */
export function FormChipSelect<Value>({
  name,
  isOptional,
  ...props
}: BoundProps<ChipSelectProps<Value>> & { isOptional?: boolean }): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <>
      <ChipSelect
        value={field.value}
        onChange={field.onChange}
        onClear={isOptional ? () => field.onChange(null) : undefined}
        {...props}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
