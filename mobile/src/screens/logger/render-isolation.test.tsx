import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildUpsert } from '@/domain/records/changes';
import { saveRecords } from '@/store/records';
import { selectSessionDrafts } from '@/store/session-drafts';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { renderApp } from '../../../testing/render-app';

const mockOnRender = jest.fn();

function mockProfiledRoute(path) {
  const { Profiler } = jest.requireActual('react');
  const { default: Screen } = jest.requireActual(path);
  return {
    default: () => (
      <Profiler id={path} onRender={mockOnRender}>
        <Screen />
      </Profiler>
    ),
  };
}

jest.mock('@/app/index', () => mockProfiledRoute('@/app/index'));
jest.mock('@/app/history', () => mockProfiledRoute('@/app/history'));

async function openLoggerOverHistory(logger) {
  const { store } = await renderApp('/', {
    changes: [buildUpsert('session', buildTestSession(TODAY))],
  });
  await act(async () => router.push('/history'));
  await act(async () => router.push(`/log/${logger}`));
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  mockOnRender.mockClear();
  return store;
}

test.each(['combat', 'strength', 'endurance', 'mobility', 'team'])(
  'typing in the %s logger renders no screen beneath it',
  async (logger) => {
    const store = await openLoggerOverHistory(logger);
    for (const text of ['T', 'Ti', 'Tired']) {
      await act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), text));
    }
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(JSON.stringify(selectSessionDrafts(store.getState()))).toContain('Tired');
    expect(mockOnRender).not.toHaveBeenCalled();
  },
);

test('a saved session renders the screens beneath the logger', async () => {
  const store = await openLoggerOverHistory('mobility');
  await act(() => store.dispatch(saveRecords([buildUpsert('session', buildTestSession(TODAY))])));
  const renderedIds = new Set(mockOnRender.mock.calls.map(([id]) => id));
  expect(renderedIds).toEqual(new Set(['@/app/index', '@/app/history']));
});
