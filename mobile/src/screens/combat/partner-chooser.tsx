import { union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { IconButton } from '@/components/controls/icon-button';
import { TextField } from '@/components/controls/text-field';
import { listRecentPartners } from '@/domain/sparring/notes';
import { sanitizeText } from '@/domain/text/sanitize';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import { useAppSelector } from '@/store/hooks';
import { selectNoteEntries, selectPartners } from '@/store/sparring';
import { LIMITS } from '@/types/limits.generated';
import type { SparringNote } from '@/types/records';

import type { CombatFormValues } from './combat-form';

const CHIP_COUNT = 8;

interface PartnerChooserProps {
  art: string;
  onChoose: (fields: Pick<SparringNote, 'partnerId' | 'partnerName'>) => void;
}

/** Recent partners as chips. Typing narrows them, or names a new partner. */
export function PartnerChooser({ art, onChoose }: PartnerChooserProps): ReactElement {
  const { field } = useController<CombatFormValues, 'typedPartnerName'>({
    name: 'typedPartnerName',
  });
  const entries = useAppSelector(selectNoteEntries);
  const allPartners = useAppSelector(selectPartners);
  const orderedPartners = useMemo(
    () => union(listRecentPartners(entries, art), [...listRecentPartners(entries), ...allPartners]),
    [entries, art, allPartners],
  );
  const typedName = sanitizeText(field.value);
  const matchesName = createSearchMatcher(typedName);
  const partners = orderedPartners
    .filter(({ name }) => matchesName(normalizeText(name)))
    .slice(0, CHIP_COUNT);

  function choosePartner(partnerId: string | null, partnerName: string): void {
    Keyboard.dismiss();
    field.onChange('');
    onChoose({ partnerId, partnerName });
  }

  function addTypedName(): void {
    if (typedName) choosePartner(null, typedName);
  }

  return (
    <>
      <ChipList>
        {partners.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={`Add ${name}`}
            icon={Plus}
            onPress={() => choosePartner(id, name)}
          />
        ))}
        {typedName ? null : (
          <Chip
            label="Note without a partner"
            icon={Plus}
            onPress={() => choosePartner(null, '')}
          />
        )}
      </ChipList>
      <TextField
        label="Sparring partner"
        isLabelHidden
        placeholder="Partner's name"
        maxLength={LIMITS.Partner.name.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={addTypedName}
        suffix={
          typedName ? <IconButton icon={Plus} label="Add partner" onPress={addTypedName} /> : null
        }
      />
    </>
  );
}
