import type { ReactElement } from 'react';

import { FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';

import { NameField } from './name-field';
import { TagsField } from './tags-field';

/** The routine name, notes and tags that end every logger. */
export function AnnotationFields({
  routinePlaceholder,
}: {
  routinePlaceholder: string;
}): ReactElement {
  return (
    <>
      <NameField name="routineName" label="Routine name" placeholder={routinePlaceholder} />
      <Section title="Notes">
        <FormTextField
          name="notes"
          label="Notes"
          isLabelHidden
          multiline
          placeholder="How did it go?"
        />
      </Section>
      <TagsField />
    </>
  );
}
