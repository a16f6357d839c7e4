import type { ReactElement } from 'react';

import { buildNullableTextSchema } from '@/components/form/field-schemas';
import { Card } from '@/components/layout/card';
import { LIMITS } from '@/types/limits.generated';

import { AnnotationFields } from './annotation-fields';
import { IntensityField } from './intensity-field';
import { LoggerSheet } from './logger-sheet';
import { NameField } from './name-field';
import { sessionFormSchema } from './session-form';
import { DurationField, StartField } from './timing-fields';
import { useSessionLogger } from './use-session-logger';

const schema = sessionFormSchema.extend({
  activityName: buildNullableTextSchema(LIMITS.TrainingSession.activityName),
});

export function TeamLoggerScreen(): ReactElement {
  const logger = useSessionLogger({
    category: 'team',
    schema,
    getFormValues: ({ activityName }) => ({ activityName }),
    getResult: ({ activityName }) => ({ fields: { activityName } }),
  });
  return (
    <LoggerSheet title="Team sport" logger={logger}>
      <Card>
        <StartField />
        <DurationField />
      </Card>
      <NameField name="activityName" label="Sport" placeholder="Football" />
      <IntensityField hrZoneSec={logger.session.hrZoneSec} />
      <AnnotationFields routinePlaceholder="Sunday league" />
    </LoggerSheet>
  );
}
