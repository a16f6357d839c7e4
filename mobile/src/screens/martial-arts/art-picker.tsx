import { difference } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { TextField } from '@/components/controls/text-field';
import { getArtLabel, PRESET_ARTS, resolveArt } from '@/domain/ranks/arts';
import { sanitizeText } from '@/domain/text/sanitize';
import { useAppSelector } from '@/store/hooks';
import { selectTrainedArts } from '@/store/martial-arts';
import { LIMITS } from '@/types/limits.generated';

/** Offers the arts that the athlete does not train yet, and accepts any other name. */
export function ArtPicker({ onSelect }: { onSelect: (art: string) => void }): ReactElement {
  const trainedArts = useAppSelector(selectTrainedArts);
  const [text, setText] = useState('');
  const name = sanitizeText(text);
  return (
    <>
      <ChipList>
        {difference(PRESET_ARTS, trainedArts).map((art) => (
          <Chip key={art} label={getArtLabel(art)} onPress={() => onSelect(art)} />
        ))}
      </ChipList>
      <TextField
        label="Or type its name"
        placeholder="Sambo"
        maxLength={LIMITS.Belt.art.maxLength}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Continue"
        isDisabled={name === ''}
        onPress={() => onSelect(resolveArt(name, trainedArts))}
      />
    </>
  );
}
