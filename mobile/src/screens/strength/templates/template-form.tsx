import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { FieldError } from '@/components/controls/field-error';
import { IconButton } from '@/components/controls/icon-button';
import { Notice } from '@/components/feedback/notice';
import { buildRequiredTextSchema } from '@/components/form/field-schemas';
import { FormTextField } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { hasReps } from '@/domain/strength/templates';
import { normalizeText } from '@/domain/text/search';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectTemplates } from '@/store/strength';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise, Template } from '@/types/records';

import { buildMoveActions } from '../build-move-actions';
import { ExercisePickerSheet } from '../exercises/exercise-picker-sheet';
import { useScrollToAdded } from '../use-scroll-to-added';
import { TemplateItemCard } from './template-item-card';

const DEFAULT_SET_COUNT = 3;
const DEFAULT_REP_COUNT = 8;

const schema = z.object({
  name: buildRequiredTextSchema(LIMITS.Template.name, 'Enter a name.'),
  items: z
    .array(z.object({ exerciseId: z.string(), sets: z.int(), reps: z.int().nullable() }))
    .min(1, 'Add at least one exercise.'),
});

interface TemplateFormProps {
  template: Template;
  isStored: boolean;
  draftKey: string;
}

export function TemplateForm({ template, isStored, draftKey }: TemplateFormProps): ReactElement {
  const writer = useRecordWriter();
  const templates = useAppSelector(selectTemplates);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, submit } = useDraftForm(draftKey, {
    schema,
    initialValues: { name: template.name, items: template.items },
    onSubmit: saveTemplate,
  });
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const [name, items] = useWatch({ control, name: ['name', 'items'] });
  const { errors } = useFormState({ control });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const handleLayout = useScrollToAdded(
    scrollRef,
    fields.map(({ id }) => id),
  );
  const replacedTemplate = findTemplateByName(name);

  function findTemplateByName(text: string): Template | undefined {
    return templates.find(
      (other) => other.id !== template.id && normalizeText(other.name) === normalizeText(text),
    );
  }

  async function saveTemplate(values: z.output<typeof schema>): Promise<boolean> {
    const replaced = findTemplateByName(values.name);
    const upsert = buildUpsert('template', { ...values, id: template.id });
    const isSaved = await writer.saveWithUndo(
      replaced ? [buildDeletion('template', replaced.id), upsert] : [upsert],
      replaced ? 'Template replaced' : 'Template saved',
    );
    if (isSaved) closeSheet();
    return isSaved;
  }

  async function deleteTemplate(): Promise<void> {
    const deletion = buildDeletion('template', template.id);
    if (await writer.saveWithUndo([deletion], 'Template deleted')) closeSheet();
  }

  function addExercise({ id, kind }: Exercise): void {
    const reps = hasReps(kind) ? DEFAULT_REP_COUNT : null;
    append({ exerciseId: id, sets: DEFAULT_SET_COUNT, reps }, { shouldFocus: false });
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={isStored ? 'Edit template' : 'New template'}
        dismissIcon="close"
        scrollRef={scrollRef}
        action={
          isStored && <IconButton icon={Trash} label="Delete template" onPress={deleteTemplate} />
        }
        footer={
          <ButtonRow>
            <Button
              label="Add exercise"
              variant="secondary"
              isDisabled={fields.length >= LIMITS.Template.items.maxItems}
              onPress={() => setIsPickerOpen(true)}
            />
            <Button label="Save" onPress={submit} />
          </ButtonRow>
        }
      >
        <FormTextField name="name" label="Name" placeholder="Lower A" {...LIMITS.Template.name} />
        {replacedTemplate ? (
          <Notice
            tone="info"
            title={`Replaces ${replacedTemplate.name}`}
            message="Change the name to keep both templates."
          />
        ) : null}
        {fields.map((field, index) => (
          <View key={field.id} onLayout={(event) => handleLayout(field.id, event)}>
            <TemplateItemCard
              item={items.at(index) ?? field}
              moveActions={buildMoveActions(index, fields.length, (toIndex) =>
                move(index, toIndex),
              )}
              onChange={(item) => form.setValue(`items.${index}`, item)}
              onRemove={() => remove(index)}
            />
          </View>
        ))}
        {fields.length === 0 ? (
          <Card>
            <Row
              title="Pick the first exercise"
              icon={Plus}
              iconColor="gold"
              onPress={() => setIsPickerOpen(true)}
            />
          </Card>
        ) : null}
        <FieldError message={errors.items?.message ?? errors.items?.root?.message} />
      </Sheet>
      {isPickerOpen ? (
        <ExercisePickerSheet
          onSelectExercise={addExercise}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </FormProvider>
  );
}
