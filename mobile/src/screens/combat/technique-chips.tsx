import { union } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { FieldError } from '@/components/controls/field-error';
import { suggestTechniques, type TechniqueUse } from '@/domain/techniques/suggestions';
import { resolveNames } from '@/domain/techniques/technique-index';
import { TechniquePickerSheet } from '@/screens/skills/technique-picker-sheet';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';

interface TechniqueChipsProps {
  art: string;
  use: TechniqueUse;
  /** Tells screen readers one list from another, as in "Landed: Armbar". */
  labelPrefix?: string;
  values: readonly string[];
  maxCount: number;
  onChange: (names: string[]) => void;
}

/** Suggested and chosen techniques as toggles, with a search for the rest. */
export function TechniqueChips({
  art,
  use,
  labelPrefix,
  values,
  maxCount,
  onChange,
}: TechniqueChipsProps): ReactElement {
  const index = useTechniqueIndex(art);
  const sessions = useAppSelector(selectSessions);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestions = useMemo(
    () => suggestTechniques(index, sessions, use),
    [index, sessions, use],
  );
  const names = resolveNames(index, values);
  const isFull = names.length >= maxCount;
  const prefix = labelPrefix ? `${labelPrefix}: ` : '';

  function addName(name: string): void {
    if (!isFull && !names.includes(name)) onChange([...names, name]);
  }

  function toggleName(name: string): void {
    if (names.includes(name)) onChange(names.filter((item) => item !== name));
    else addName(name);
  }

  return (
    <>
      <ChipList>
        {union(suggestions, names).map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={prefix + name}
            isSelected={names.includes(name)}
            onPress={() => toggleName(name)}
          />
        ))}
        <Chip
          label="Find"
          accessibilityLabel={`${prefix}Find a technique`}
          icon={Search}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipList>
      <FieldError message={isFull ? `This list holds up to ${maxCount} techniques.` : null} />
      {isPickerOpen ? (
        <TechniquePickerSheet
          art={art}
          title={labelPrefix}
          selectedNames={names}
          onSelect={addName}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
