import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipSelect } from '@/components/controls/chip-select';
import { Card } from '@/components/layout/card';
import { DISCIPLINES, listDisciplines } from '@/domain/sessions/disciplines';
import { getDefaultDistanceUnit } from '@/domain/units/distance';
import { AnnotationFields } from '@/screens/logger/annotation-fields';
import { IntensityField } from '@/screens/logger/intensity-field';
import { LoggerSheet } from '@/screens/logger/logger-sheet';
import { NameField } from '@/screens/logger/name-field';
import { DurationField, StartField } from '@/screens/logger/timing-fields';
import { useSessionLogger } from '@/screens/logger/use-session-logger';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import type { Discipline } from '@/types/records';

import { DistanceFields } from './distance-fields';
import {
  enduranceFormSchema,
  getEnduranceFields,
  getEnduranceFormValues,
  parseZoneSec,
} from './endurance-form';
import { HeartRateFields } from './heart-rate-fields';
import { IntervalsField } from './intervals-field';

const SPORT_OPTIONS = listDisciplines('endurance').map((value) => ({
  value,
  label: DISCIPLINES[value].label,
}));

export function EnduranceLoggerScreen(): ReactElement {
  const unitSystem = useAppSelector(selectUnitSystem);
  const logger = useSessionLogger({
    category: 'endurance',
    schema: enduranceFormSchema,
    getFormValues: (session) => getEnduranceFormValues(session, unitSystem),
    getResult: (values, session) => ({ fields: getEnduranceFields(values, session, unitSystem) }),
  });
  const { control, getValues, setValue } = logger.form;
  const [discipline, zoneMinutes] = useWatch({ control, name: ['discipline', 'zoneMinutes'] });

  function changeSport(sport: Discipline): void {
    setValue('discipline', sport);
    if (getValues('distance') === '') {
      setValue('distanceUnit', getDefaultDistanceUnit(sport, unitSystem));
    }
  }

  return (
    <LoggerSheet title="Endurance" logger={logger}>
      <ChipSelect
        label="Sport"
        options={SPORT_OPTIONS}
        value={discipline}
        onChange={changeSport}
        isScrollable
      />
      {discipline === 'other' ? (
        <NameField name="activityName" label="Activity" placeholder="Rowing" />
      ) : null}
      <Card>
        <StartField />
        <DurationField />
      </Card>
      <DistanceFields proposedDurationMin={logger.isEdit ? null : logger.session.durationMin} />
      <IntensityField hrZoneSec={parseZoneSec(zoneMinutes)} />
      <IntervalsField />
      <HeartRateFields />
      <AnnotationFields routinePlaceholder="Easy run" />
    </LoggerSheet>
  );
}
