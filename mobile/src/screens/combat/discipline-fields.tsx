import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipSelect } from '@/components/controls/chip-select';
import { FormChipSelect } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { getDefaultSessionType } from '@/domain/ranks/art-session';
import { getArtLabel, getSessionArt, PRESET_ARTS } from '@/domain/ranks/arts';
import { SESSION_TYPE_LABELS } from '@/domain/sessions/labels';
import { listSessionTypes } from '@/domain/techniques/catalog';
import { useAppSelector } from '@/store/hooks';
import { selectTrainedArts } from '@/store/martial-arts';
import { selectSessions } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

import { getArtChanges } from './art-change';
import type { CombatFormValues } from './combat-form';
import { useFormArt } from './use-form-art';

interface DisciplineFieldProps {
  /** What the logger opened with. */
  session: TrainingSession;
  isEdit: boolean;
}

/** The athlete's own arts come first. */
export function DisciplineField({ session, isEdit }: DisciplineFieldProps): ReactElement {
  const { getValues, setValue } = useFormContext<CombatFormValues>();
  const art = useFormArt();
  const sessions = useAppSelector(selectSessions);
  const trainedArts = useAppSelector(selectTrainedArts);
  const arts = union(trainedArts, [getSessionArt(session), ...PRESET_ARTS, art]);

  function selectArt(nextArt: string): void {
    const changes = getArtChanges(getValues(), nextArt, isEdit ? null : session, sessions);
    for (const [name, value] of Object.entries(changes))
      setValue(name as keyof CombatFormValues, value);
  }

  return (
    <ChipSelect
      label="Discipline"
      options={arts.map((value) => ({ value, label: getArtLabel(value) }))}
      value={art}
      onChange={selectArt}
      isScrollable
    />
  );
}

/** Offers the types that the art has, and the selected one. */
export function SessionTypeField(): ReactElement {
  const art = useFormArt();
  const sessionType = useWatch<CombatFormValues, 'sessionType'>({ name: 'sessionType' });
  const options = union(listSessionTypes(art), sessionType ? [sessionType] : []).map((value) => ({
    value,
    label: SESSION_TYPE_LABELS[value],
  }));
  return (
    <Section title="Session type">
      <FormChipSelect
        name="sessionType"
        label="Session type"
        options={options}
        isOptional={getDefaultSessionType(art) === null}
      />
    </Section>
  );
}
