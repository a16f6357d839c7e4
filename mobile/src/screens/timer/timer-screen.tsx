import { noop } from 'es-toolkit';
import { router, useIsFocused } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';

import { useShowToast } from '@/components/feedback/toast-context';
import { ControlRow } from '@/components/hardware/control-row';
import { EngravedLabel } from '@/components/hardware/engraved-label';
import { Housing } from '@/components/hardware/housing';
import { RaisedButton } from '@/components/hardware/raised-button';
import { closeSheet } from '@/components/sheet/sheet';
import { TIMER_PATH } from '@/domain/shortcuts/links';
import { getTimerTitle } from '@/domain/timer/settings';
import {
  getMinRoundCount,
  listWorkedPhases,
  type RoundPartner,
  setRoundPartner,
} from '@/domain/timer/timer-run';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { updateTimerRun } from '@/store/timer';

import { PartnerChips } from './partner-chips';
import { PartnerSearchSheet } from './partner-search-sheet';
import { RoundLamps } from './round-lamps';
import { TimerControls } from './timer-controls';
import { TimerDisplay } from './timer-display';
import { TimerSettingsSheet } from './timer-settings-sheet';
import { useRoundPartners } from './use-round-partners';
import { useTimerActions } from './use-timer-actions';
import { type TimerState, useTimerState } from './use-timer-state';

function useScreenAwake(isAwake: boolean): void {
  const { timerAlerts } = useServices();
  useEffect(() => {
    if (!isAwake) return;
    // Android rejects both while the app has no activity, when there is no screen to hold.
    timerAlerts.setScreenAwake(true).catch(noop);
    return () => void timerAlerts.setScreenAwake(false).catch(noop);
  }, [isAwake, timerAlerts]);
}

/** True after a worked round, unless it was on the bag. */
function canRecordPartner({ run, position }: TimerState): boolean {
  const { phase, elapsedMs, isFinished } = position;
  return (
    (isFinished || phase.kind === 'rest') &&
    run.settings.sessionType !== 'bag' &&
    listWorkedPhases(run, elapsedMs).some(({ roundIndex }) => roundIndex === phase.roundIndex)
  );
}

export function TimerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const state = useTimerState();
  const actions = useTimerActions();
  const { run, position, status } = state;
  const { roundIndex } = position.phase;
  const partners = useRoundPartners(run);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  // The search keeps its round when the next one starts behind it.
  const [searchRoundIndex, setSearchRoundIndex] = useState<number | null>(null);
  const isInProgress = status !== 'idle' && status !== 'finished';
  useScreenAwake(isInProgress && isFocused);

  function closeTimer(): void {
    closeSheet();
    if (!isInProgress || status === 'paused') return;
    const action = { label: 'Open', onPress: () => router.navigate(TIMER_PATH) };
    showToast({ message: 'The timer keeps running', action });
  }

  function recordPartner(index: number, partner: RoundPartner | undefined): void {
    void dispatch(updateTimerRun((current) => setRoundPartner(current, index, partner)));
  }

  const partnerChips = (
    <PartnerChips
      roundIndex={roundIndex}
      partners={partners}
      selected={run.partners[roundIndex]}
      onSelect={(partner) => recordPartner(roundIndex, partner)}
      onSearch={() => setSearchRoundIndex(roundIndex)}
    />
  );
  return (
    <Housing isDimmed={!isFocused}>
      <ControlRow>
        <RaisedButton label="Close" icon={X} onPress={closeTimer} />
        <RoundLamps state={state} />
        {status === 'finished' ? (
          <RaisedButton label="Speak" icon={Mic} onPress={() => router.replace('/speak')} />
        ) : (
          <RaisedButton
            label="Timer settings"
            icon={SlidersHorizontal}
            onPress={() => setIsSettingsOpen(true)}
          />
        )}
      </ControlRow>
      {actions.areNotificationsDenied && isInProgress ? (
        <EngravedLabel color="housingAlert">Notifications off: keep the app open</EngravedLabel>
      ) : (
        <EngravedLabel>{getTimerTitle(run.settings)}</EngravedLabel>
      )}
      <TimerDisplay state={state} footer={canRecordPartner(state) ? partnerChips : undefined} />
      <TimerControls status={status} actions={actions} />
      {isSettingsOpen ? (
        <TimerSettingsSheet
          hasStarted={status !== 'idle'}
          minRoundCount={getMinRoundCount(position)}
          areNotificationsDenied={actions.areNotificationsDenied}
          onDismiss={() => setIsSettingsOpen(false)}
        />
      ) : null}
      {searchRoundIndex === null ? null : (
        <PartnerSearchSheet
          roundIndex={searchRoundIndex}
          partners={partners}
          onSelect={(partner) => recordPartner(searchRoundIndex, partner)}
          onDismiss={() => setSearchRoundIndex(null)}
        />
      )}
    </Housing>
  );
}
