import type { ReactElement } from 'react';

import { SparringRestNotice } from '@/screens/competitions/sparring-rest-notice';
import { InjuryNotice } from '@/screens/injuries/injury-notice';
import { AnnotationFields } from '@/screens/logger/annotation-fields';
import { IntensityField } from '@/screens/logger/intensity-field';
import { LoggerSheet } from '@/screens/logger/logger-sheet';
import { useSessionLogger } from '@/screens/logger/use-session-logger';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectCompetitions } from '@/store/martial-arts';

import { combatFormSchema, getCombatFormValues, getCombatResult } from './combat-form';
import { DisciplineField, SessionTypeField } from './discipline-fields';
import { SparringField } from './sparring-field';
import { TechniquesField } from './techniques-field';
import { TimingCard } from './timing-card';

export function CombatLoggerScreen(): ReactElement {
  const store = useAppStore();
  const competitions = useAppSelector(selectCompetitions);
  const logger = useSessionLogger({
    category: 'combat',
    schema: combatFormSchema,
    getFormValues: getCombatFormValues,
    getResult: (values, session) => getCombatResult(store.getState(), values, session),
  });
  const { session } = logger;
  return (
    <LoggerSheet title="Combat" logger={logger}>
      <DisciplineField session={session} isEdit={logger.isEdit} />
      {logger.isEdit ? null : <InjuryNotice />}
      {logger.isEdit ? null : <SparringRestNotice competitions={competitions} />}
      <TimingCard recordedRounds={session.rounds} />
      <IntensityField hrZoneSec={session.hrZoneSec} />
      <TechniquesField />
      <SparringField sessionId={session.id} />
      <SessionTypeField />
      <AnnotationFields routinePlaceholder="Evening class" />
    </LoggerSheet>
  );
}
