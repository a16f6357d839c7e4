import type { ReactElement } from 'react';
import { z } from 'zod';

import { buildRequiredTextSchema, buildTextSchema } from '@/components/form/field-schemas';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { buildLinkSchema } from '@/components/form/link-schema';
import { Section } from '@/components/layout/section';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet } from '@/components/sheet/sheet';
import { buildUpsert } from '@/domain/records/changes';
import { findNameConflict, renameSkill } from '@/domain/skills/skills';
import { listCategories } from '@/domain/techniques/catalog';
import { FormSheet } from '@/screens/shared/form-sheet';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { VideoLinkField } from '@/screens/shared/video-link-field';
import { LIMITS } from '@/types/limits.generated';

import { type RouteSkill, useRouteSkill } from './use-route-skill';

function SkillEditor({ index, technique, skill }: RouteSkill): ReactElement {
  const writer = useRecordWriter();
  const schema = z.object({
    name: buildRequiredTextSchema(LIMITS.Skill.name, 'Enter a name.').refine(
      (name) => name === skill.name || !findNameConflict(index, skill.id, name),
      'Another technique already has this name.',
    ),
    category: z.string(),
    notes: buildTextSchema(LIMITS.Skill.notes),
    videoUrl: buildLinkSchema(LIMITS.Skill.videoUrl),
  });
  const { form, submit } = useDraftForm(`skill:${skill.id}`, {
    schema,
    initialValues: {
      name: skill.name,
      category: skill.category,
      notes: skill.notes,
      videoUrl: skill.videoUrl,
    },
    onSubmit: async ({ name, ...fields }) => {
      const changed = { ...renameSkill(skill, name), ...fields };
      const isSaved = await writer.save([buildUpsert('skill', changed)]);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  const categoryOptions = listCategories(index.art).map(({ key, label }) => ({
    value: key,
    label,
  }));
  return (
    <FormSheet title={technique.name} form={form} submit={submit}>
      {technique.isCustom ? (
        <>
          <FormTextField name="name" label="Name" maxLength={LIMITS.Skill.name.maxLength} />
          <Section title="Category">
            <FormChipSelect name="category" label="Category" options={categoryOptions} />
          </Section>
        </>
      ) : null}
      <VideoLinkField />
      <FormTextField
        name="notes"
        label="Notes"
        multiline
        placeholder="Setups, steps and common mistakes"
      />
    </FormSheet>
  );
}

export function SkillEditorScreen(): ReactElement {
  const routeSkill = useRouteSkill();
  return routeSkill ? <SkillEditor {...routeSkill} /> : <MissingRecordSheet name="Skill" />;
}
