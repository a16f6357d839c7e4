import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { buildOptions } from '@/components/controls/chip-select';
import { FormChipSelect } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { DISCIPLINES, listDisciplines } from '@/domain/sessions/disciplines';
import { SESSION_TYPE_LABELS } from '@/domain/sessions/labels';
import { getArtCatalog } from '@/domain/techniques/catalog';
import { InjuryNotice } from '@/screens/injuries/injury-notice';
import { AnnotationFields } from '@/screens/logger/annotation-fields';
import { IntensityField } from '@/screens/logger/intensity-field';
import { LoggerSheet } from '@/screens/logger/logger-sheet';
import { useSessionLogger } from '@/screens/logger/use-session-logger';
import { useAppStore } from '@/store/hooks';

import {
  combatFormSchema,
  type CombatFormValues,
  getCombatFormValues,
  getCombatResult,
} from './combat-form';
import { SparringField } from './sparring-field';
import { TechniquesField } from './techniques-field';
import { TimingCard } from './timing-card';

const DISCIPLINE_OPTIONS = listDisciplines('combat').map((value) => ({
  value,
  label: DISCIPLINES[value].label,
}));
const STRIKING_SESSION_TYPES = ['pads', 'bag'];

function SessionTypeField(): ReactElement {
  const [discipline, sessionType] = useWatch<CombatFormValues, ['discipline', 'sessionType']>({
    name: ['discipline', 'sessionType'],
  });
  const { hasStriking } = getArtCatalog(discipline);
  const options = buildOptions(SESSION_TYPE_LABELS).filter(
    ({ value }) => hasStriking || value === sessionType || !STRIKING_SESSION_TYPES.includes(value),
  );
  return (
    <Section title="Session type">
      <FormChipSelect name="sessionType" label="Session type" options={options} isOptional />
    </Section>
  );
}

export function CombatLoggerScreen(): ReactElement {
  const store = useAppStore();
  const logger = useSessionLogger({
    category: 'combat',
    schema: combatFormSchema,
    getFormValues: getCombatFormValues,
    getResult: (values, session) => getCombatResult(store.getState(), values, session),
  });
  const { session } = logger;
  return (
    <LoggerSheet title="Combat" logger={logger}>
      <FormChipSelect
        name="discipline"
        label="Discipline"
        options={DISCIPLINE_OPTIONS}
        isScrollable
      />
      {logger.isEdit ? null : <InjuryNotice />}
      <TimingCard recordedRounds={session.rounds} />
      <IntensityField hrZoneSec={session.hrZoneSec} />
      <TechniquesField />
      <SparringField sessionId={session.id} />
      <SessionTypeField />
      <AnnotationFields routinePlaceholder="Evening class" />
    </LoggerSheet>
  );
}
