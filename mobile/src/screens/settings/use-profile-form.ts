import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import type { PersistedForm } from '@/screens/shared/use-persisted-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import type { Profile } from '@/types/records';

export interface ProfileFormOptions<Input extends FieldValues> {
  profile: Profile;
  schema: z.ZodType<Partial<Profile>, Input>;
  initialValues: Input;
  onSaved: () => void;
}

/** A form for some of the profile's fields. The others keep their current values. */
export function useProfileForm<Input extends FieldValues>({
  profile,
  schema,
  initialValues,
  onSaved,
}: ProfileFormOptions<Input>): PersistedForm<Input, Partial<Profile>> {
  const writer = useRecordWriter();
  return useDraftForm(`profile:${Object.keys(initialValues).join()}`, {
    schema,
    initialValues,
    async onSubmit(values) {
      const isSaved = await writer.save([buildUpsert('profile', { ...profile, ...values })]);
      if (isSaved) onSaved();
      return isSaved;
    },
  });
}
