import { union } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { ChipMultiSelect } from '@/components/controls/chip-select';
import { FieldError } from '@/components/controls/field-error';
import { TextField } from '@/components/controls/text-field';
import { Section } from '@/components/layout/section';
import { getSessionArt } from '@/domain/ranks/arts';
import { listRecentValues } from '@/domain/sessions/recent-values';
import { getArtCatalog } from '@/domain/techniques/catalog';
import { sanitizeText } from '@/domain/text/sanitize';
import { normalizeText } from '@/domain/text/search';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';

const RECENT_POSITION_COUNT = 6;
const { maxItems, maxItemLength } = LIMITS.SparringNote.troublePositions;

interface TroublePositionsFieldProps {
  art: string;
  values: string[];
  onChange: (positions: string[]) => void;
}

export function TroublePositionsField({
  art,
  values,
  onChange,
}: TroublePositionsFieldProps): ReactElement {
  const sessions = useAppSelector(selectSessions);
  // The position being typed is already in `values`, so closing the sheet never drops it.
  const [typed, setTyped] = useState<{ text: string; position?: string }>({ text: '' });
  const chosenPositions = values.filter((position) => position !== typed.position);
  const recentPositions = listRecentValues(
    sessions,
    (session) =>
      getSessionArt(session) === art
        ? session.sparringNotes.flatMap((note) => note.troublePositions)
        : null,
    RECENT_POSITION_COUNT,
  );
  const positions = union(getArtCatalog(art).positions, [...recentPositions, ...chosenPositions]);

  function handleChangeText(text: string): void {
    const name = sanitizeText(text);
    const position = positions.find((item) => normalizeText(item) === normalizeText(name)) ?? name;
    const isNew =
      position !== '' && !chosenPositions.includes(position) && chosenPositions.length < maxItems;
    setTyped({ text, position: isNew ? position : undefined });
    onChange(isNew ? [...chosenPositions, position] : chosenPositions);
  }

  return (
    <Section title="Trouble positions">
      <ChipMultiSelect
        options={positions.map((value) => ({ value, label: value }))}
        values={values}
        onChange={(nextValues) => onChange(nextValues.slice(0, maxItems))}
      />
      <TextField
        label="Other position"
        isLabelHidden
        placeholder="Other position"
        maxLength={maxItemLength}
        enterKeyHint="done"
        value={typed.text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => setTyped({ text: '' })}
      />
      <FieldError
        message={values.length >= maxItems ? `A note holds up to ${maxItems} positions.` : null}
      />
    </Section>
  );
}
