import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { DisplayText } from '@/components/text/display-text';
import { getPartnerKey, type RoundPartner } from '@/domain/timer/timer-run';
import { spacing } from '@/theme';

const CHIP_COUNT = 8;

interface PartnerChipsProps {
  roundIndex: number;
  partners: RoundPartner[];
  selected: RoundPartner | undefined;
  /** Called with undefined when the selected partner is pressed again. */
  onSelect: (partner: RoundPartner | undefined) => void;
  onSearch: () => void;
}

/** One tap records who the last round was with. */
export function PartnerChips({
  roundIndex,
  partners,
  selected,
  onSelect,
  onSearch,
}: PartnerChipsProps): ReactElement {
  const isSelected = (partner: RoundPartner): boolean =>
    selected !== undefined && getPartnerKey(partner) === getPartnerKey(selected);
  const recent = partners.slice(0, CHIP_COUNT);
  const visible = !selected || recent.some(isSelected) ? recent : [selected, ...recent];
  const hasPartners = visible.length > 0;
  return (
    <View style={styles.container}>
      <DisplayText color="displayDim">{`Round ${roundIndex + 1} was with`}</DisplayText>
      <ChipList isScrollable>
        <Chip
          label={hasPartners ? 'Find' : 'Add partner'}
          accessibilityLabel={hasPartners ? 'Find or add a partner' : undefined}
          icon={hasPartners ? Search : Plus}
          onPress={onSearch}
        />
        {visible.map((partner) => (
          <Chip
            key={getPartnerKey(partner)}
            label={partner.partnerName}
            isSelected={isSelected(partner)}
            onPress={() => onSelect(isSelected(partner) ? undefined : partner)}
          />
        ))}
      </ChipList>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
