import { getDefaultSettings } from '@/domain/timer/settings';
import {
  pauseRun,
  resumeRun,
  setRoundPartner,
  skipPhase,
  startRun,
} from '@/domain/timer/timer-run';
import { timerRun, updateTimerRun } from '@/store/timer';

import { NOW } from '../../../testing/builders';
import { createSignedInServices } from '../../../testing/render-app';
import { AccountManager } from '../account-manager';

const SETTINGS = { ...getDefaultSettings(), roundCount: 2, workSec: 60, restSec: 30 };

let manager;
afterEach(() => manager.signOut());

async function startTimer() {
  const services = await createSignedInServices({ clock: { now: () => new Date() } });
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  manager = new AccountManager(services);
  await manager.restore();
  const { store } = manager.getState().account;
  await store.dispatch(timerRun.save(startRun(SETTINGS, NOW.getTime())));
  const updateRun = (update) => store.dispatch(updateTimerRun(update));
  return { alerts: services.timerAlerts, updateRun };
}

test('every cue plays once, in order', async () => {
  const { alerts } = await startTimer();
  jest.advanceTimersByTime(200_000);
  expect(alerts.playedCues).toEqual(['start', 'warning', 'end', 'start', 'warning', 'end']);
});

test('cues that fell into a suspension do not play afterwards', async () => {
  const { alerts } = await startTimer();
  jest.setSystemTime(NOW.getTime() + 110_000);
  jest.advanceTimersByTime(10_000);
  expect(alerts.playedCues).toEqual([]);
});

test('a skip rings the bell at once', async () => {
  const { alerts, updateRun } = await startTimer();
  await updateRun(skipPhase);
  expect(alerts.playedCues).toEqual(['start']);
});

test('recording a partner does not repeat the bell', async () => {
  const { alerts, updateRun } = await startTimer();
  jest.advanceTimersByTime(70_000);
  await updateRun((run) => setRoundPartner(run, 0, { partnerId: null, partnerName: 'Sam' }));
  expect(alerts.playedCues).toEqual(['start', 'warning', 'end']);
});

test('a pause cancels the notifications until the run resumes', async () => {
  const { alerts, updateRun } = await startTimer();
  await updateRun(pauseRun);
  expect(alerts.scheduledNotifications).toEqual([]);
  await updateRun(resumeRun);
  expect(alerts.scheduledNotifications).toHaveLength(6);
});

test('signing out stops the bells and the notifications', async () => {
  const { alerts } = await startTimer();
  expect(alerts.scheduledNotifications).toHaveLength(6);
  await manager.signOut();
  jest.advanceTimersByTime(200_000);
  expect(alerts).toMatchObject({ playedCues: [], scheduledNotifications: [] });
});
