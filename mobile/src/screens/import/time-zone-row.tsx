import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';

import { CheckRow } from '@/components/controls/check-row';
import { SearchField } from '@/components/controls/search-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { TIME_ZONE_PLACES } from '@/domain/dates/time-zone-catalog';
import { formatTimeZone, getPhoneTimeZone, searchTimeZones } from '@/domain/dates/time-zones';

interface TimeZoneProps {
  /** null is the phone's time zone. */
  timeZone: string | null;
  onChange: (timeZone: string | null) => void;
}

function TimeZoneSheet({
  timeZone,
  onChange,
  onDismiss,
}: TimeZoneProps & { onDismiss: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const phoneTimeZone = getPhoneTimeZone();
  const matches = searchTimeZones(query);
  const timeZones =
    query === '' ? [phoneTimeZone, ...matches.filter((item) => item !== phoneTimeZone)] : matches;

  function selectTimeZone(selected: string): void {
    onDismiss();
    onChange(selected === phoneTimeZone ? null : selected);
  }

  return (
    <ModalSheet title="Time zone" layout="fill" onDismiss={onDismiss}>
      <SearchField
        label="Search time zones"
        placeholder="City or country"
        value={query}
        onChangeText={setQuery}
      />
      <SheetList
        // FlashList 2.0 throws if data shrinks mid-layout.
        key={query}
        data={timeZones}
        keyExtractor={(item) => item}
        ListEmptyComponent={
          <EmptyState icon={Globe} title="No time zone matches" message="Try a nearby country." />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === timeZones.length - 1}>
            <CheckRow
              title={formatTimeZone(item)}
              subtitle={item === phoneTimeZone ? 'This phone' : TIME_ZONE_PLACES[item]}
              isExclusive
              isChecked={item === (timeZone ?? phoneTimeZone)}
              onPress={() => selectTimeZone(item)}
            />
          </CardSegment>
        )}
      />
    </ModalSheet>
  );
}

/** A card row. No export names the zone where its sessions took place. */
export function TimeZoneRow(props: TimeZoneProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title="Time zone"
        subtitle="Where you trained"
        detail={formatTimeZone(props.timeZone ?? getPhoneTimeZone())}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <TimeZoneSheet {...props} onDismiss={() => setIsOpen(false)} /> : null}
    </>
  );
}
