import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';

import { AnnotationFields } from './annotation-fields';
import { IntensityField } from './intensity-field';
import { LoggerSheet } from './logger-sheet';
import { sessionFormSchema } from './session-form';
import { DurationField, StartField } from './timing-fields';
import { useSessionLogger } from './use-session-logger';

export function MobilityLoggerScreen(): ReactElement {
  const logger = useSessionLogger({
    category: 'mobility',
    schema: sessionFormSchema,
    getFormValues: () => ({}),
    getResult: () => ({ fields: {} }),
  });
  return (
    <LoggerSheet title="Mobility" logger={logger}>
      <Card>
        <StartField />
        <DurationField />
      </Card>
      <IntensityField hrZoneSec={logger.session.hrZoneSec} />
      <AnnotationFields routinePlaceholder="Hips and spine" />
    </LoggerSheet>
  );
}
