import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/controls/field-error';
import { IconButton } from '@/components/controls/icon-button';
import { Sheet } from '@/components/sheet/sheet';

import type { PersistedForm } from './use-persisted-form';

interface FormSheetProps<Input extends FieldValues, Output> extends PersistedForm<Input, Output> {
  title: string;
  children: ReactNode;
  deleteAction?: { label: string; onPress: () => void };
}

/** The invalid field may be scrolled out of view, so the footer repeats the first error. */
function FirstError(): ReactElement {
  const message = Object.values(useFormState().errors).at(0)?.message;
  return <FieldError message={typeof message === 'string' ? `Not saved. ${message}` : null} />;
}

/** The frame of a form: Save in the footer, and an optional delete action in the header. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  submit,
  deleteAction,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        dismissIcon="close"
        action={deleteAction && <IconButton icon={Trash} {...deleteAction} />}
        footer={
          <>
            <FirstError />
            <Button label="Save" onPress={submit} />
          </>
        }
      >
        {children}
      </Sheet>
    </FormProvider>
  );
}
