import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChipSelect } from '@/components/controls/chip-select';
import { getArtLabel } from '@/domain/ranks/arts';
import { useAppSelector } from '@/store/hooks';
import { selectTrainedArts } from '@/store/martial-arts';

/** Switches the route's `art`. */
export function ArtChips({ art }: { art: string }): ReactElement {
  const arts = uniq([...useAppSelector(selectTrainedArts), art]);
  return (
    <ChipSelect
      label="Art"
      options={arts.map((value) => ({ value, label: getArtLabel(value) }))}
      value={art}
      onChange={(nextArt) => router.setParams({ art: nextArt })}
      isScrollable
    />
  );
}
