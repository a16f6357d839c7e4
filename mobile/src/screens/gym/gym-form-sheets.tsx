import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import type { TextFieldProps } from '@/components/controls/text-field';
import { buildRequiredTextSchema } from '@/components/form/field-schemas';
import { FormTextField } from '@/components/form/form-fields';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { HintText } from '@/components/text/hint-text';
import { joinCodeSchema } from '@/domain/gym/join-code';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { createGym, joinGym, renameGym } from '@/store/gym-commands';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/state';
import { LIMITS } from '@/types/limits.generated';

import { describeGymError } from './use-gym-command';

const nameSchema = buildRequiredTextSchema(LIMITS.GymNameRequest.name, 'Enter a name.');
const NAME_FIELD: TextFieldProps = { label: 'Gym name', autoCapitalize: 'words' };

interface SheetProps {
  onClose: () => void;
}

interface TextCommandSheetProps extends SheetProps {
  draftKey: string;
  title: string;
  note: string;
  submitLabel: string;
  field: TextFieldProps;
  schema: z.ZodType<string, string>;
  initialText?: string;
  buildCommand: (text: string) => AppThunk;
}

/** One text field whose value goes to the server. A refusal appears beside the field. */
function TextCommandSheet(props: TextCommandSheetProps): ReactElement {
  const { title, note, submitLabel, field, onClose } = props;
  const dispatch = useAppDispatch();
  const { form, submit } = useDraftForm(props.draftKey, {
    schema: z.object({ text: props.schema }),
    initialValues: { text: props.initialText ?? '' },
    onSubmit: sendText,
  });

  async function sendText({ text }: { text: string }): Promise<boolean> {
    try {
      await dispatch(props.buildCommand(text));
      onClose();
      return true;
    } catch (error) {
      form.setError('text', { message: describeGymError(error) });
      return false;
    }
  }

  return (
    <FormProvider {...form}>
      <ModalSheet
        title={title}
        onDismiss={onClose}
        footer={
          <Button label={submitLabel} isBusy={form.formState.isSubmitting} onPress={submit} />
        }
      >
        <HintText>{note}</HintText>
        <FormTextField name="text" autoFocus onSubmitEditing={submit} {...field} />
      </ModalSheet>
    </FormProvider>
  );
}

export function JoinGymSheet({ onClose }: SheetProps): ReactElement {
  return (
    <TextCommandSheet
      draftKey="gym:join"
      title="Join a gym"
      note="Ask a member for the 6-character code. The gym will see your display name."
      submitLabel="Join gym"
      field={{ label: 'Gym code', autoCapitalize: 'characters', autoCorrect: false }}
      schema={joinCodeSchema}
      buildCommand={joinGym}
      onClose={onClose}
    />
  );
}

export function CreateGymSheet({ onClose }: SheetProps): ReactElement {
  return (
    <TextCommandSheet
      draftKey="gym:create"
      title="Create a gym"
      note="You get a code to give to your training partners. Only people with it can join."
      submitLabel="Create gym"
      field={NAME_FIELD}
      schema={nameSchema}
      buildCommand={createGym}
      onClose={onClose}
    />
  );
}

export function RenameGymSheet({ name, onClose }: SheetProps & { name: string }): ReactElement {
  return (
    <TextCommandSheet
      draftKey="gym:rename"
      title="Rename gym"
      note="Every member sees the new name."
      submitLabel="Save"
      field={NAME_FIELD}
      schema={nameSchema}
      initialText={name}
      buildCommand={renameGym}
      onClose={onClose}
    />
  );
}
