import { formatClock } from '@/domain/dates/format';
import { getArtLabel, isCombatDiscipline } from '@/domain/ranks/arts';
import type { Discipline, Schemas } from '@/types/records';

export interface RoundFormat {
  roundCount: number;
  workSec: number;
  restSec: number;
}

export interface TimerPreset extends RoundFormat {
  art: string;
  name: string;
  sessionType: Schemas['SessionType'];
}

export interface TimerSettings extends RoundFormat {
  art: string;
  /** From the last chosen preset. */
  sessionType: Schemas['SessionType'];
  leadInSec: number;
  hasWarning: boolean;
}

export const TIMER_LIMITS = {
  // 30 rounds have 60 bells, and iOS keeps 64 scheduled notifications.
  roundCount: { min: 1, max: 30 },
  workSec: { min: 15, max: 3600, step: 15 },
  restSec: { min: 0, max: 600, step: 15 },
  leadInSec: { min: 0, max: 60, step: 5 },
};

const PRESET_ROWS = [
  // art, name, sessionType, roundCount, workSec, restSec
  ['bjj', 'Sparring', 'sparring', 5, 300, 60],
  ['bjj', 'Positional', 'drilling', 8, 120, 30],
  ['bjj', 'Open mat', 'open_mat', 8, 360, 60],
  ['bjj', 'Ten-minute rounds', 'sparring', 3, 600, 120],
  ['mma', 'Sparring', 'sparring', 3, 300, 60],
  ['mma', 'Title fight', 'sparring', 5, 300, 60],
  ['mma', 'Amateur', 'sparring', 3, 180, 60],
  ['muay_thai', 'Sparring', 'sparring', 5, 180, 60],
  ['muay_thai', 'Pads', 'pads', 5, 240, 30],
  ['muay_thai', 'Stadium fight', 'sparring', 5, 180, 120],
  ['boxing', 'Sparring', 'sparring', 6, 180, 60],
  ['boxing', 'Bag', 'bag', 8, 180, 30],
  ['boxing', 'Amateur', 'sparring', 3, 180, 60],
  ['boxing', 'Twelve rounds', 'sparring', 12, 180, 60],
  ['wrestling', 'Live goes', 'sparring', 6, 120, 30],
  ['wrestling', 'Freestyle match', 'sparring', 2, 180, 30],
  ['wrestling', 'Short goes', 'drilling', 10, 30, 15],
  ['judo', 'Randori', 'sparring', 6, 240, 60],
  ['judo', 'Newaza', 'sparring', 6, 120, 30],
  ['karate', 'Kumite', 'sparring', 5, 180, 60],
  ['taekwondo', 'Sparring', 'sparring', 3, 120, 60],
] as const;

const TIMER_PRESETS: TimerPreset[] = PRESET_ROWS.map(
  ([art, name, sessionType, roundCount, workSec, restSec]) => ({
    art,
    name,
    sessionType,
    roundCount,
    workSec,
    restSec,
  }),
);

/** The first one is the art's default. */
export function listPresets(art: string): TimerPreset[] {
  return TIMER_PRESETS.filter((preset) => preset.art === art);
}

/** undefined for custom rounds. */
export function findPreset(settings: TimerSettings): TimerPreset | undefined {
  return listPresets(settings.art).find(
    ({ roundCount, workSec, restSec }) =>
      roundCount === settings.roundCount &&
      workSec === settings.workSec &&
      restSec === settings.restSec,
  );
}

export function applyPreset(
  { leadInSec, hasWarning }: Pick<TimerSettings, 'leadInSec' | 'hasWarning'>,
  { art, sessionType, roundCount, workSec, restSec }: TimerPreset,
): TimerSettings {
  return { art, sessionType, roundCount, workSec, restSec, leadInSec, hasWarning };
}

/** The default preset of the first combat sport in `disciplines`, or else of BJJ. */
export function getDefaultSettings(disciplines: readonly Discipline[] = []): TimerSettings {
  const art = disciplines.find(isCombatDiscipline) ?? 'bjj';
  return applyPreset({ leadInSec: 10, hasWarning: true }, listPresets(art)[0]);
}

/** "BJJ sparring", or "BJJ rounds" for custom rounds. */
export function getTimerTitle(settings: TimerSettings): string {
  const name = findPreset(settings)?.name.toLowerCase() ?? 'rounds';
  return `${getArtLabel(settings.art)} ${name}`;
}

/** "5 × 5:00, rest 1:00". */
export function formatRoundFormat({ roundCount, workSec, restSec }: RoundFormat): string {
  const rest = restSec === 0 ? 'no rest' : `rest ${formatClock(restSec)}`;
  return `${roundCount} × ${formatClock(workSec)}, ${rest}`;
}
