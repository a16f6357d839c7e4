import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { buildRequiredTextSchema } from '@/components/form/field-schemas';
import { FormTextField } from '@/components/form/form-fields';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { HintText } from '@/components/text/hint-text';
import {
  DisciplinesField,
  ImportSourcesField,
  UnitSystemField,
} from '@/screens/profile/profile-fields';
import { LIMITS } from '@/types/limits.generated';
import type { Profile } from '@/types/records';

import { useProfileForm } from './use-profile-form';

const PROFILE_FIELDS = {
  displayName: {
    title: 'Your name',
    note: 'If you join a gym, its members see this name.',
    control: (
      <FormTextField
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    ),
  },
  unitSystem: {
    title: 'Units',
    note: 'Applies to every screen and input. What you logged is converted, not changed.',
    control: <UnitSystemField />,
  },
  disciplines: {
    title: 'Disciplines',
    note: 'These come first when you log. You can still log any other.',
    control: <DisciplinesField />,
  },
  importSources: {
    title: 'Import sources',
    note: 'Import shows these apps first.',
    control: <ImportSourcesField />,
  },
};

// The other fields are choices, which cannot hold an invalid value.
const schema = z.looseObject({
  displayName: buildRequiredTextSchema(LIMITS.Profile.displayName, 'Enter your name.').optional(),
});

export type ProfileFieldName = keyof typeof PROFILE_FIELDS;

interface ProfileFieldSheetProps {
  profile: Profile;
  fieldName: ProfileFieldName;
  onClose: () => void;
}

/** Edits one field of the profile. */
export function ProfileFieldSheet({
  profile,
  fieldName,
  onClose,
}: ProfileFieldSheetProps): ReactElement {
  const { title, note, control } = PROFILE_FIELDS[fieldName];
  const { form, submit } = useProfileForm({
    profile,
    schema,
    initialValues: pick(profile, [fieldName]),
    onSaved: onClose,
  });
  return (
    <FormProvider {...form}>
      <ModalSheet
        title={title}
        footer={<Button label="Save" onPress={submit} />}
        onDismiss={onClose}
      >
        <HintText>{note}</HintText>
        {control}
      </ModalSheet>
    </FormProvider>
  );
}
