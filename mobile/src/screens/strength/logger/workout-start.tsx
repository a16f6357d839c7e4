import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatRelativeDay } from '@/domain/dates/format';
import { getSessionTitle } from '@/domain/sessions/labels';
import { listRecentWorkouts } from '@/domain/strength/recent-workouts';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday } from '@/store/selectors';
import { selectTemplates } from '@/store/strength';

import { TemplateRow } from '../templates/template-row';
import type { WorkoutActions } from './use-workout-actions';

const ROW_COUNT = 4;

interface WorkoutStartProps {
  actions: WorkoutActions;
  onOpenPicker: (tab: 'all' | 'templates') => void;
}

/** Stands in for the exercises while there are none. */
export function WorkoutStart({ actions, onOpenPicker }: WorkoutStartProps): ReactElement {
  const today = useAppSelector(selectToday);
  const templates = useAppSelector(selectTemplates);
  const sessions = useAppSelector(selectSessions);
  const workouts = listRecentWorkouts(sessions, templates, ROW_COUNT - templates.length);
  if (templates.length + workouts.length === 0) {
    return (
      <Card>
        <Row
          title="Pick your first exercise"
          subtitle="Or save without sets"
          icon={Plus}
          iconColor="gold"
          onPress={() => onOpenPicker('all')}
        />
      </Card>
    );
  }
  return (
    <>
      {templates.length > 0 ? (
        <Section
          title="Start from a template"
          detail={templates.length > ROW_COUNT ? 'All' : undefined}
          onPressDetail={() => onOpenPicker('templates')}
        >
          <Card>
            {templates.slice(0, ROW_COUNT).map((template) => (
              <TemplateRow key={template.id} template={template} onPress={actions.addTemplate} />
            ))}
          </Card>
        </Section>
      ) : null}
      {workouts.length > 0 ? (
        <Section title="Repeat a workout">
          <Card>
            {workouts.map((workout) => (
              <Row
                key={workout.id}
                title={getSessionTitle(workout)}
                subtitle={`${formatRelativeDay(workout.localDate, today)}: ${workout.exercises.map(({ name }) => name).join(', ')}`}
                icon={Repeat}
                iconColor="gold"
                hasChevron={false}
                onPress={() => actions.addWorkout(workout)}
              />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
}
