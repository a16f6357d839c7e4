import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { IconButton } from '@/components/controls/icon-button';
import { Stepper } from '@/components/controls/stepper';
import { TextField } from '@/components/controls/text-field';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { Text } from '@/components/text/text';
import { CONTACT_LABELS, NOTE_SIDES } from '@/domain/sparring/notes';
import { getArtCatalog } from '@/domain/techniques/catalog';
import { useAppSelector } from '@/store/hooks';
import { selectPartnerIndex } from '@/store/sparring';
import { LIMITS } from '@/types/limits.generated';
import type { SparringNote, TrainingSession } from '@/types/records';

import { LastNoteCard } from './last-note-card';
import { TechniqueTallyField } from './technique-tally-field';
import { TroublePositionsField } from './trouble-positions-field';

const limits = LIMITS.SparringNote;

interface NoteEditorSheetProps {
  note: SparringNote;
  art: string;
  session: Pick<TrainingSession, 'id' | 'localDate'>;
  /** Called on every change, so the logger's draft holds the note at all times. */
  onChange: (note: SparringNote) => void;
  onRemove: () => void;
  onDismiss: () => void;
}

export function NoteEditorSheet({
  note,
  art,
  session,
  onChange,
  onRemove,
  onDismiss,
}: NoteEditorSheetProps): ReactElement {
  const partner = useAppSelector(selectPartnerIndex).findForNote(note);
  const updateNote = (fields: Partial<SparringNote>): void => onChange({ ...note, ...fields });
  const partnerName = note.partnerId && partner ? partner.name : note.partnerName;
  return (
    <ModalSheet
      title={partnerName.trim() || 'Sparring note'}
      layout="scroll"
      action={<IconButton icon={Trash} label="Remove note" onPress={onRemove} />}
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      {partner?.note ? (
        <Text variant="caption" color="muted" align="center" numberOfLines={2}>
          {partner.note}
        </Text>
      ) : null}
      {partner ? <LastNoteCard partner={partner} session={session} /> : null}
      {NOTE_SIDES.map((side) => (
        <TechniqueTallyField
          key={side}
          art={art}
          side={side}
          values={note[side]}
          onChange={(names) => updateNote({ [side]: names })}
        />
      ))}
      {getArtCatalog(art).hasStriking ? (
        <Section title="Contact">
          <ChipSelect
            label="Contact"
            options={buildOptions(CONTACT_LABELS)}
            value={note.contactLevel}
            onChange={(contactLevel) => updateNote({ contactLevel })}
            onClear={() => updateNote({ contactLevel: null })}
          />
        </Section>
      ) : null}
      <Section title="Note">
        <TextField
          label="Note"
          isLabelHidden
          multiline
          placeholder="What to remember next time"
          maxLength={limits.text.maxLength}
          value={note.text}
          onChangeText={(text) => updateNote({ text })}
        />
      </Section>
      <TroublePositionsField
        art={art}
        values={note.troublePositions}
        onChange={(troublePositions) => updateNote({ troublePositions })}
      />
      <Section title="Partner">
        <TextField
          label="Partner"
          isLabelHidden
          placeholder="Partner's name"
          maxLength={limits.partnerName.maxLength}
          autoCapitalize="words"
          autoCorrect={false}
          value={partnerName}
          onChangeText={(name) => updateNote({ partnerId: null, partnerName: name })}
        />
        <Card>
          <Stepper
            label="Rounds"
            {...limits.roundCount}
            value={note.roundCount}
            onChange={(roundCount) => updateNote({ roundCount })}
          />
        </Card>
      </Section>
    </ModalSheet>
  );
}
