import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { FormDateRow } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { formatRelativeDay } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import {
  deletePainEntry,
  type PainEntry,
  recordPain,
  reopenInjury,
} from '@/domain/injuries/injury';
import { getPainOn } from '@/domain/injuries/pain';
import { buildUpsert } from '@/domain/records/changes';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Injury } from '@/types/records';

import { PainField } from './pain-field';

interface PainSheetProps {
  injury: Injury;
  /** The entry to correct. Without it the sheet adds one, which reopens a resolved injury. */
  entryDate?: LocalDate;
  onDismiss: () => void;
}

export function PainSheet({ injury, entryDate, onDismiss }: PainSheetProps): ReactElement {
  const today = useAppSelector(selectToday);
  const writer = useRecordWriter();
  const initialDate = entryDate ?? today;
  const form = useForm<PainEntry>({
    defaultValues: { date: initialDate, pain: getPainOn(injury, initialDate) },
  });
  const isReopening = !entryDate && injury.resolvedAt !== null;
  const additionTitle = isReopening ? 'Reopen injury' : 'Update pain';

  async function saveEntry(entry: PainEntry): Promise<void> {
    const updated = isReopening ? reopenInjury(injury, entry) : recordPain(injury, entry);
    if (await writer.save([buildUpsert('injury', updated)])) onDismiss();
  }

  async function deleteEntry(): Promise<void> {
    const change = buildUpsert('injury', deletePainEntry(injury, initialDate));
    if (await writer.saveWithUndo([change], 'Pain entry deleted')) onDismiss();
  }

  const isDeletable = entryDate !== undefined && entryDate !== injury.painHistory[0].date;
  return (
    <FormProvider {...form}>
      <ModalSheet
        title={entryDate ? formatRelativeDay(entryDate, today) : additionTitle}
        onDismiss={onDismiss}
        action={
          isDeletable ? (
            <IconButton icon={Trash} label="Delete entry" onPress={deleteEntry} />
          ) : null
        }
        footer={
          <Button
            label={isReopening ? 'Reopen' : 'Save pain'}
            onPress={form.handleSubmit(saveEntry)}
          />
        }
      >
        <PainField />
        {entryDate ? null : (
          <Card>
            <FormDateRow
              name="date"
              label="Date"
              minDate={injury.resolvedAt ?? injury.startedAt}
              maxDate={today}
            />
          </Card>
        )}
      </ModalSheet>
    </FormProvider>
  );
}
