import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { SearchField } from '@/components/controls/search-field';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { sanitizeText } from '@/domain/text/sanitize';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import { getPartnerKey, type RoundPartner } from '@/domain/timer/timer-run';
import { LIMITS } from '@/types/limits.generated';

const RESULT_COUNT = 16;

interface PartnerSearchSheetProps {
  roundIndex: number;
  partners: RoundPartner[];
  onSelect: (partner: RoundPartner) => void;
  onDismiss: () => void;
}

export function PartnerSearchSheet({
  roundIndex,
  partners,
  onSelect,
  onDismiss,
}: PartnerSearchSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const typedName = sanitizeText(query);
  const matchesName = createSearchMatcher(typedName);
  const results = partners.filter(({ partnerName }) => matchesName(normalizeText(partnerName)));

  function selectPartner(partner: RoundPartner): void {
    onSelect(partner);
    onDismiss();
  }

  function selectTypedName(): void {
    if (typedName === '') return;
    const known = results.find(
      ({ partnerName }) => normalizeText(partnerName) === normalizeText(typedName),
    );
    selectPartner(known ?? { partnerId: null, partnerName: typedName });
  }

  return (
    <ModalSheet
      title={`Round ${roundIndex + 1} partner`}
      layout="scroll"
      onDismiss={onDismiss}
      footer={
        <Button label="Add partner" isDisabled={typedName === ''} onPress={selectTypedName} />
      }
    >
      <SearchField
        label="Partner's name"
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={LIMITS.Partner.name.maxLength}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectTypedName}
      />
      <ChipList>
        {results.slice(0, RESULT_COUNT).map((partner) => (
          <Chip
            key={getPartnerKey(partner)}
            label={partner.partnerName}
            onPress={() => selectPartner(partner)}
          />
        ))}
      </ChipList>
    </ModalSheet>
  );
}
