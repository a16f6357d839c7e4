import { uniq } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { formatDateRange } from '@/domain/dates/format';
import { getArtLabel, getSessionArt } from '@/domain/ranks/arts';
import type { NoteFilter } from '@/domain/sparring/note-filter';
import { listRecentPartners, type NoteEntry } from '@/domain/sparring/notes';
import { listNoteTechniques } from '@/domain/sparring/summary';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectPartnerIndex } from '@/store/sparring';
import { selectTechniqueIndexGetter } from '@/store/techniques';

import { type ListOption, OptionListSheet } from './option-list-sheet';
import { PeriodSheet } from './period-sheet';

const FILTER_LABELS = { art: 'Art', partnerId: 'Partner', technique: 'Technique', period: 'Date' };

type FilterKey = keyof typeof FILTER_LABELS;

interface NoteFilterBarProps {
  entries: NoteEntry[];
  filter: NoteFilter;
  onChange: (filter: NoteFilter) => void;
}

/** One chip for each filter. A tap opens its choices, or clears it when it is set. */
export function NoteFilterBar({ entries, filter, onChange }: NoteFilterBarProps): ReactElement {
  const today = useAppSelector(selectToday);
  const partnerIndex = useAppSelector(selectPartnerIndex);
  const getIndex = useAppSelector(selectTechniqueIndexGetter);
  const [openKey, setOpenKey] = useState<FilterKey | null>(null);
  const { art, partnerId, technique, period } = filter;
  const valueLabels: Record<FilterKey, string | null> = {
    art: art && getArtLabel(art),
    partnerId: partnerId && (partnerIndex.findById(partnerId)?.name ?? 'Deleted partner'),
    technique,
    period: period && formatDateRange(period.startDate, period.endDate, today),
  };

  function listOptions(key: Exclude<FilterKey, 'period'>): ListOption[] {
    const artEntries = entries.filter(
      ({ session }) => art === null || getSessionArt(session) === art,
    );
    switch (key) {
      case 'art':
        return uniq(entries.map(({ session }) => getSessionArt(session))).map((value) => ({
          value,
          label: getArtLabel(value),
        }));
      case 'partnerId':
        return listRecentPartners(artEntries).map(({ id, name }) => ({ value: id, label: name }));
      case 'technique':
        return listNoteTechniques(artEntries, getIndex).map(({ name, aliases }) => ({
          value: name,
          label: name,
          keywords: aliases,
        }));
    }
  }

  return (
    <>
      <ChipList isScrollable>
        {(Object.keys(FILTER_LABELS) as FilterKey[]).map((key) =>
          valueLabels[key] ? (
            <Chip
              key={key}
              label={valueLabels[key]}
              icon={X}
              isSelected
              onPress={() => onChange({ ...filter, [key]: null })}
            />
          ) : (
            <Chip key={key} label={FILTER_LABELS[key]} onPress={() => setOpenKey(key)} />
          ),
        )}
      </ChipList>
      {openKey === 'period' ? (
        <PeriodSheet
          onSelect={(value) => onChange({ ...filter, period: value })}
          onDismiss={() => setOpenKey(null)}
        />
      ) : null}
      {openKey && openKey !== 'period' ? (
        <OptionListSheet
          title={FILTER_LABELS[openKey]}
          options={listOptions(openKey)}
          onSelect={(value) => onChange({ ...filter, [openKey]: value })}
          onDismiss={() => setOpenKey(null)}
        />
      ) : null}
    </>
  );
}
