import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/controls/button';
import { ChipSelect } from '@/components/controls/chip-select';
import { Stepper } from '@/components/controls/stepper';
import { SwitchRow } from '@/components/controls/switch-row';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { formatClock } from '@/domain/dates/format';
import { getArtLabel, PRESET_ARTS } from '@/domain/ranks/arts';
import {
  applyPreset,
  findPreset,
  listPresets,
  TIMER_LIMITS,
  type TimerPreset,
  type TimerSettings,
} from '@/domain/timer/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveTimerSettings, selectTimerSettings } from '@/store/timer';

const ART_OPTIONS = PRESET_ARTS.map((value) => ({ value, label: getArtLabel(value) }));

interface TimerSettingsSheetProps {
  hasStarted: boolean;
  minRoundCount: number;
  areNotificationsDenied: boolean;
  onDismiss: () => void;
}

function formatOptionalClock(durationSec: number): string {
  return durationSec === 0 ? 'None' : formatClock(durationSec);
}

export function TimerSettingsSheet({
  hasStarted,
  minRoundCount,
  areNotificationsDenied,
  onDismiss,
}: TimerSettingsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectTimerSettings);
  const presets = listPresets(settings.art);

  function updateSettings(fields: Partial<TimerSettings>): void {
    void dispatch(saveTimerSettings({ ...settings, ...fields }));
  }

  function selectPreset(preset: TimerPreset): void {
    updateSettings(applyPreset(settings, preset));
  }

  return (
    <ModalSheet
      title="Timer settings"
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      {areNotificationsDenied ? (
        <Notice
          title="Notifications are off"
          message="The bell can't ring while the phone is locked. The time stays right."
          action={{ label: 'Open phone settings', onPress: () => Linking.openSettings() }}
        />
      ) : null}
      <ChipSelect
        label="Discipline"
        isScrollable
        options={ART_OPTIONS}
        value={settings.art}
        onChange={(art) => selectPreset(listPresets(art)[0])}
      />
      <Section title="Presets">
        <ChipSelect
          label="Preset"
          isScrollable
          options={presets.map((preset) => ({ value: preset, label: preset.name }))}
          value={findPreset(settings) ?? null}
          onChange={selectPreset}
        />
      </Section>
      <Section title={hasStarted ? 'From the next bell' : 'Rounds'}>
        <Card>
          <Stepper
            label="Rounds"
            min={minRoundCount}
            max={TIMER_LIMITS.roundCount.max}
            formatValue={String}
            value={settings.roundCount}
            onChange={(roundCount) => updateSettings({ roundCount })}
          />
          <Stepper
            label="Round length"
            {...TIMER_LIMITS.workSec}
            formatValue={formatClock}
            value={settings.workSec}
            onChange={(workSec) => updateSettings({ workSec })}
          />
          <Stepper
            label="Rest"
            {...TIMER_LIMITS.restSec}
            formatValue={formatOptionalClock}
            value={settings.restSec}
            onChange={(restSec) => updateSettings({ restSec })}
          />
          {hasStarted ? null : (
            <Stepper
              label="Lead-in"
              {...TIMER_LIMITS.leadInSec}
              formatValue={formatOptionalClock}
              value={settings.leadInSec}
              onChange={(leadInSec) => updateSettings({ leadInSec })}
            />
          )}
          <SwitchRow
            title="Ten-second warning"
            value={settings.hasWarning}
            onChange={(hasWarning) => updateSettings({ hasWarning })}
          />
        </Card>
      </Section>
    </ModalSheet>
  );
}
