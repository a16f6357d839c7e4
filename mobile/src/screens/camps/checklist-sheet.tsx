import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { buildTextSchema } from '@/components/form/field-schemas';
import { FormTextField } from '@/components/form/form-fields';
import { ActionMenu } from '@/components/sheet/action-menu';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { buildChecklistItem, buildDefaultChecklist } from '@/domain/camps/checklist';
import { buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { LIMITS } from '@/types/limits.generated';
import type { Camp } from '@/types/records';

const schema = z.object({
  items: z.array(z.object({ id: z.string(), text: buildTextSchema(LIMITS.ChecklistItem.text) })),
});

interface ChecklistSheetProps {
  camp: Camp;
  onDismiss: () => void;
}

export function ChecklistSheet({ camp, onDismiss }: ChecklistSheetProps): ReactElement {
  const writer = useRecordWriter();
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
  });
  const resetAction = {
    label: 'Use the default checklist',
    icon: RotateCcw,
    onPress: () => replace(buildDefaultChecklist(camp.art)),
  };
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
          <FormTextField
            key={field.id}
            name={`items.${index}.text`}
            label={`Item ${index + 1}`}
            isLabelHidden
            placeholder="Something to do or pack"
            maxLength={LIMITS.ChecklistItem.text.maxLength}
            suffix={
              <IconButton
                icon={X}
                label={`Remove item ${index + 1}`}
                color="muted"
                background="transparent"
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        <Button
          label="Add item"
          icon={Plus}
          variant="secondary"
          isDisabled={fields.length >= LIMITS.Camp.checklist.maxItems}
          onPress={() =>
            append(buildChecklistItem(''), { focusName: `items.${fields.length}.text` })
          }
        />
      </ModalSheet>
    </FormProvider>
  );
}
