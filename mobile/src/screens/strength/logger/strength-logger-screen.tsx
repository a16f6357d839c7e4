import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/controls/button';
import { AnnotationFields } from '@/screens/logger/annotation-fields';
import { LoggerSheet } from '@/screens/logger/logger-sheet';

import { ExercisePickerSheet } from '../exercises/exercise-picker-sheet';
import { useProposeTemplate } from '../templates/use-propose-template';
import { confirmProposedSets, getPlannedExercise } from './exercise-values';
import { RestSettingsSheet } from './rest-settings-sheet';
import { isSetUnconfirmed } from './set-values';
import { UnconfirmedSetsSheet } from './unconfirmed-sets-sheet';
import { useWorkoutActions } from './use-workout-actions';
import { useWorkoutLogger } from './use-workout-logger';
import { WorkoutFields } from './workout-fields';
import { WorkoutFooter } from './workout-footer';
import { WorkoutStart } from './workout-start';

export function StrengthLoggerScreen(): ReactElement {
  const logger = useWorkoutLogger();
  const { form, session, isEdit } = logger;
  const actions = useWorkoutActions(logger);
  const proposeTemplate = useProposeTemplate();
  const routineName = useWatch({ control: form.control, name: 'routineName' });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [pickerTab, setPickerTab] = useState<'all' | 'templates' | null>(null);
  const [openSheet, setOpenSheet] = useState<'rest' | 'unconfirmed' | null>(null);

  async function requestSave(): Promise<void> {
    const hasUnconfirmedSets = form
      .getValues('exercises')
      .some(({ sets }) => sets.some(isSetUnconfirmed));
    if (hasUnconfirmedSets && (await form.trigger())) setOpenSheet('unconfirmed');
    else await submitWorkout();
  }

  function submitWorkout(): Promise<void> {
    actions.setRest(null);
    return logger.submit();
  }

  function discardWorkout(): void {
    actions.setRest(null);
    logger.discardDraft?.();
  }

  function saveWorkout({ shouldConfirm }: { shouldConfirm: boolean }): void {
    if (shouldConfirm)
      form.setValue('exercises', form.getValues('exercises').map(confirmProposedSets));
    setOpenSheet(null);
    void submitWorkout();
  }

  function saveAsTemplate(): void {
    const { exercises, unitSystem } = form.getValues();
    proposeTemplate(
      routineName,
      exercises.map((item) => getPlannedExercise(item, unitSystem)),
    );
  }

  return (
    <>
      <LoggerSheet
        title={routineName?.trim() || 'Strength'}
        logger={{
          ...logger,
          submit: requestSave,
          discardDraft: logger.discardDraft && discardWorkout,
        }}
        actions={[
          { label: 'Rest timer', icon: Timer, onPress: () => setOpenSheet('rest') },
          { label: 'Save as template', icon: BookmarkPlus, onPress: saveAsTemplate },
        ]}
        secondaryButton={
          <Button label="Add exercise" variant="secondary" onPress={() => setPickerTab('all')} />
        }
        scrollRef={scrollRef}
        footerContent={<WorkoutFooter onChangeRest={actions.setRest} />}
      >
        <WorkoutFields
          session={session}
          isEdit={isEdit}
          actions={actions}
          scrollRef={scrollRef}
          emptyContent={<WorkoutStart actions={actions} onOpenPicker={setPickerTab} />}
        />
        <AnnotationFields routinePlaceholder="Lower A" />
      </LoggerSheet>
      {pickerTab ? (
        <ExercisePickerSheet
          initialTab={pickerTab}
          onSelectExercise={actions.addExercise}
          onSelectTemplate={actions.addTemplate}
          onDismiss={() => setPickerTab(null)}
        />
      ) : null}
      {openSheet === 'rest' ? <RestSettingsSheet onDismiss={() => setOpenSheet(null)} /> : null}
      {openSheet === 'unconfirmed' ? (
        <UnconfirmedSetsSheet
          exercises={form.getValues('exercises')}
          onSave={saveWorkout}
          onDismiss={() => setOpenSheet(null)}
        />
      ) : null}
    </>
  );
}
