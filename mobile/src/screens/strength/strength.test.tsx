import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import * as cellInputModule from '@/components/controls/cell-input';
import * as sheetModule from '@/components/sheet/sheet';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { buildUpsert } from '@/domain/records/changes';

import { buildSessionExercise, buildSet, buildTestSession, NOW } from '../../../testing/builders';
import { renderApp } from '../../../testing/render-app';
import * as cardHeaderModule from './logger/exercise-card-header';

const PREVIOUS = buildTestSession('2027-01-05', {
  discipline: 'strength',
  exercises: [
    buildSessionExercise([buildSet(), buildSet()]),
    buildSessionExercise([buildSet()], { exerciseId: 'deadlift', name: 'Deadlift' }),
  ],
});

function renderWithWorkout(path) {
  return renderApp(path, { changes: [buildUpsert('session', PREVIOUS)] });
}

afterEach(() => jest.restoreAllMocks());

test('typing in one set renders no other set', async () => {
  const renderInput = jest.spyOn(cellInputModule, 'CellInput');
  await renderWithWorkout(`/log/strength?repeatId=${PREVIOUS.id}`);
  renderInput.mockClear();
  fireEvent.changeText(screen.getByLabelText('Back squat set 2 weight'), '105');
  await screen.findByDisplayValue('105');
  expect(new Set(renderInput.mock.calls.map(([props]) => props['aria-label']))).toEqual(
    new Set(['weight', 'reps', 'RPE'].map((field) => `Back squat set 2 ${field}`)),
  );
});

test('typing in one set renders neither another exercise nor the sheet', async () => {
  const renderHeader = jest.spyOn(cardHeaderModule, 'ExerciseCardHeader');
  const renderSheet = jest.spyOn(sheetModule, 'Sheet');
  await renderWithWorkout(`/log/strength?repeatId=${PREVIOUS.id}`);
  // The first change creates the draft, which adds an action to the sheet's menu.
  fireEvent.press(screen.getByLabelText('Back squat set 1 done'));
  await screen.findByLabelText('Skip rest');
  renderHeader.mockClear();
  renderSheet.mockClear();
  fireEvent.changeText(screen.getByLabelText('Back squat set 2 weight'), '105');
  await screen.findByDisplayValue('105');
  const renderedNames = new Set(renderHeader.mock.calls.map(([{ exercise }]) => exercise.name));
  expect(renderedNames).toEqual(new Set(['Back squat']));
  expect(renderSheet).not.toHaveBeenCalled();
});

test('a tick schedules the rest notification, and Skip cancels it', async () => {
  const { services } = await renderWithWorkout(`/log/strength?repeatId=${PREVIOUS.id}`);
  fireEvent.press(screen.getByLabelText('Back squat set 1 done'));
  await waitFor(() => expect(services.timerAlerts.restNotificationMs).toBe(NOW.getTime() + 90_000));
  fireEvent.press(screen.getByLabelText('Skip rest'));
  await waitFor(() => expect(services.timerAlerts.restNotificationMs).toBeNull());
});

test('unticking a set ends the rest that it started', async () => {
  await renderWithWorkout(`/log/strength?repeatId=${PREVIOUS.id}`);
  fireEvent.press(screen.getByLabelText('Back squat set 1 done'));
  await screen.findByLabelText('Skip rest');
  fireEvent.press(screen.getByLabelText('Back squat set 1 done'));
  await waitFor(() => expect(screen.queryByLabelText('Skip rest')).toBeNull());
});

test('saving a dictated workout creates its unknown exercise', async () => {
  const exercise = buildCustomExercise('Jefferson curl');
  const exercises = [
    buildSessionExercise([buildSet()], { exerciseId: exercise.id, name: exercise.name }),
  ];
  const session = { ...PREVIOUS, source: 'voice', exercises };
  const sessionDrafts = { [session.id]: { session, formValues: null, isEdit: false } };
  const { store } = await renderApp(`/log/strength?id=${session.id}`, {
    localValues: { sessionDrafts },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('First lift');
  expect(store.getState().records.exercise).toEqual([exercise]);
});

test('progress lists the estimate and the max weight of each exercise', async () => {
  await renderWithWorkout('/strength');
  expect(await screen.findAllByText('116.7 kg')).toHaveLength(2);
  expect(screen.getAllByText(/Max 100 kg/)).toHaveLength(2);
});
