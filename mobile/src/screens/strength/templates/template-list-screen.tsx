import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { CardSegment } from '@/components/layout/card';
import { Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { proposeSession } from '@/domain/sessions/prefill';
import { buildTemplateExercises } from '@/domain/strength/templates';
import { useProposeSession } from '@/screens/logger/logger-links';
import { useServices } from '@/services/services-context';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectCustomExercises, selectExerciseHistories } from '@/store/personal-records';
import { selectSessions } from '@/store/selectors';
import { selectTemplates } from '@/store/strength';
import type { Template } from '@/types/records';

import { SplitRow } from '../split-row';
import { TemplateRow } from './template-row';

export function TemplateListScreen(): ReactElement {
  const templates = useAppSelector(selectTemplates);
  const store = useAppStore();
  const { clock } = useServices();
  const proposeWorkout = useProposeSession();

  async function startWorkout(template: Template): Promise<void> {
    const state = store.getState();
    const histories = selectExerciseHistories(state);
    const exercises = buildTemplateExercises(template, selectCustomExercises(state), histories);
    const session = proposeSession('strength', selectSessions(state), [], clock.now());
    router.push(await proposeWorkout({ ...session, routineName: template.name, exercises }));
  }

  return (
    <Sheet
      title="Templates"
      layout="fill"
      footer={<Button label="New template" onPress={() => router.push('/templates/new')} />}
    >
      {templates.length === 0 ? (
        <EmptyState
          icon={ClipboardList}
          title="No templates yet"
          message="Plan once, then start with one tap."
        />
      ) : (
        <SheetList
          data={templates}
          keyExtractor={(template) => template.id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === templates.length - 1}>
              <SplitRow
                button={
                  <IconButton
                    icon={Pencil}
                    label={`Edit ${item.name}`}
                    onPress={() => router.push(`/templates/${item.id}`)}
                  />
                }
              >
                <TemplateRow template={item} onPress={startWorkout} />
              </SplitRow>
            </CardSegment>
          )}
        />
      )}
    </Sheet>
  );
}
