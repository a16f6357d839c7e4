import { type ReactElement, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/controls/field-error';
import { useShowToast } from '@/components/feedback/toast-context';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { buildSparringNote, describeNoteDetails, getPartnerName } from '@/domain/sparring/notes';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';
import { PartnerAvatar } from '@/screens/sparring/partner-avatar';
import { useAppSelector } from '@/store/hooks';
import { selectPartnerIndex } from '@/store/sparring';
import { LIMITS } from '@/types/limits.generated';
import type { SparringNote } from '@/types/records';

import type { CombatFormValues } from './combat-form';
import { NoteEditorSheet } from './note-editor-sheet';
import { PartnerChooser } from './partner-chooser';
import { useFormArt } from './use-form-art';

const MAX_NOTE_COUNT = LIMITS.TrainingSession.sparringNotes.maxItems;

export function SparringField({ sessionId }: { sessionId: string }): ReactElement {
  const { getValues } = useFormContext<CombatFormValues>();
  const { field } = useController<CombatFormValues, 'sparringNotes'>({ name: 'sparringNotes' });
  const art = useFormArt();
  const start = useWatch<CombatFormValues, 'start'>({ name: 'start' });
  const techniqueIndex = useTechniqueIndex(art);
  const partnerIndex = useAppSelector(selectPartnerIndex);
  const showToast = useShowToast();
  const [openNoteId, setOpenNoteId] = useState<string | null>(null);
  const notes = field.value;
  const openNote = notes.find(({ id }) => id === openNoteId);

  function addNote(fields: Partial<SparringNote>): void {
    const note = buildSparringNote(fields);
    field.onChange([...notes, note]);
    setOpenNoteId(note.id);
  }

  function replaceNote(note: SparringNote): void {
    field.onChange(notes.map((item) => (item.id === note.id ? note : item)));
  }

  function removeNote(note: SparringNote): void {
    const index = notes.indexOf(note);
    const restoreNote = (): void => {
      const currentNotes = getValues('sparringNotes');
      field.onChange([...currentNotes.slice(0, index), note, ...currentNotes.slice(index)]);
    };
    setOpenNoteId(null);
    field.onChange(notes.filter((item) => item !== note));
    showToast({ message: 'Note removed', action: { label: 'Undo', onPress: restoreNote } });
  }

  return (
    <Section title="Sparring">
      {notes.length > 0 ? (
        <Card>
          {notes.map((note) => {
            const partner = partnerIndex.findForNote(note);
            return (
              <Row
                key={note.id}
                leading={<PartnerAvatar name={note.partnerName} partner={partner} />}
                title={getPartnerName({ note, partner })}
                subtitle={describeNoteDetails(note, techniqueIndex) || note.text || '1 round'}
                onPress={() => setOpenNoteId(note.id)}
              />
            );
          })}
        </Card>
      ) : null}
      {notes.length < MAX_NOTE_COUNT ? (
        <PartnerChooser art={art} onChoose={addNote} />
      ) : (
        <FieldError message={`A session holds up to ${MAX_NOTE_COUNT} sparring notes.`} />
      )}
      {openNote ? (
        <NoteEditorSheet
          note={openNote}
          art={art}
          session={{ id: sessionId, localDate: start.localDate }}
          onChange={replaceNote}
          onRemove={() => removeNote(openNote)}
          onDismiss={() => setOpenNoteId(null)}
        />
      ) : null}
    </Section>
  );
}
