import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { buildTextSchema } from '@/components/form/field-schemas';
import { ActionMenu } from '@/components/sheet/action-menu';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { buildChecklistItem, buildDefaultChecklist } from '@/domain/camps/checklist';
import { buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { LIMITS } from '@/types/limits.generated';
import type { Camp } from '@/types/records';

import { ChecklistItemField } from './checklist-item-field';

const schema = z.object({
  items: z.array(z.object({ id: z.string(), text: buildTextSchema(LIMITS.ChecklistItem.text) })),
});

interface ChecklistSheetProps {
  camp: Camp;
  onDismiss: () => void;
}

export function ChecklistSheet({ camp, onDismiss }: ChecklistSheetProps): ReactElement {
  const writer = useRecordWriter();
  const [editedId, setEditedId] = useState<string>();
  const { form, submit } = useDraftForm(`checklist:${camp.id}`, {
    schema,
    initialValues: { items: camp.checklist.map(({ id, text }) => ({ id, text })) },
    onSubmit: async ({ items }) => {
      // Ticks come from the record, because they can change while a draft is kept.
      const doneIds = new Set(camp.checklist.filter(({ isDone }) => isDone).map(({ id }) => id));
      const checklist = items
        .filter(({ text }) => text !== '')
        .map((item) => ({ ...item, isDone: doneIds.has(item.id) }));
      const isSaved = await writer.save([buildUpsert('camp', { ...camp, checklist })]);
      if (isSaved) onDismiss();
      return isSaved;
    },
  });
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'items',
    keyName: 'key',
  });
  const resetAction = {
    label: 'Use the default checklist',
    icon: RotateCcw,
    onPress: () => replace(buildDefaultChecklist(camp.art)),
  };

  function addItem(): void {
    const item = buildChecklistItem('');
    setEditedId(item.id);
    append(item, { shouldFocus: false });
  }

  return (
    <FormProvider {...form}>
      <ModalSheet
        title="Edit checklist"
        layout="scroll"
        onDismiss={onDismiss}
        action={<ActionMenu title="Checklist" actions={[resetAction]} />}
        footer={<Button label="Save checklist" onPress={submit} />}
      >
        {fields.map((field, index) => (
          <ChecklistItemField
            key={field.key}
            index={index}
            isEditing={field.id === editedId}
            onEdit={() => setEditedId(field.id)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          label="Add item"
          icon={Plus}
          variant="secondary"
          isDisabled={fields.length >= LIMITS.Camp.checklist.maxItems}
          onPress={addItem}
        />
      </ModalSheet>
    </FormProvider>
  );
}
