import { memoize, upperFirst } from 'es-toolkit';

import { normalizeText } from '@/domain/text/search';
import type { Discipline } from '@/types/records';

// Matched in order against the type without case and accents, so "Kickboxing" precedes "Boxing".
const DISCIPLINE_PATTERNS: [Discipline, RegExp][] = [
  ['bjj', /jiu ?jitsu|\bbjj\b|grappling/],
  ['mma', /\bmma\b|mixed martial/],
  ['muay_thai', /muay|kick ?box|thai ?box/],
  ['boxing', /\bbox(ing|en|e|eo|ning)\b|\bboks(en|ning|ing)?\b/],
  ['wrestling', /wrestling|^ringen$|^lutte$/],
  ['swimming', /swim|zwem|schwimm|\bnata[tc]|nuoto|\bsim(ning|bassang)|svøm|pływa|uszas/],
  [
    'cycling',
    /(?<!horse(back)? )\bride\b|^(virtual|ebike)ride$|(?<!motor ?)cycling|\bbik(e|ing)\b|spinning|fiets|\bvelo\b|cyclisme|ciclismo|bicicleta|[cs]ykling|radfahr|kolarstwo|kerekpar/,
  ],
  [
    'running',
    /\brun(ning)?\b|^(virtual|trail)run$|^treadmill$|^trail$|hardlo|course a pied|^(trail)?lauf(en|band|$)|carrera|corrida|^corsa|\blop(ning|band)|\bløb|\bløp|\bbieg|\bfutas/,
  ],
  [
    'strength',
    /strength|weight ?training|crossfit|kraft|kracht|styrke|musculation|fuerza|\bforca|pesas|siłow/,
  ],
  ['mobility', /yoga|pilates|stretch|mobility/],
  ['team_sport', /football|soccer|basketball|volleyball|handball|rugby|hockey|fußball|voetbal/],
];
const OTHER_CARDIO = /^(walking|hiking|rowing|elliptical|stair)/;

/** Older Garmin exports write keys such as "lap_swimming". */
export function formatActivityType(type: string): string {
  return upperFirst(type.replaceAll('_', ' '));
}

/** null for a type that no discipline covers, such as "Walk" or "Workout". */
export const findDiscipline = memoize((type: string): Discipline | null => {
  const name = normalizeText(formatActivityType(type));
  return DISCIPLINE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
});

export function isCardioExercise(name: string): boolean {
  const discipline = findDiscipline(name);
  const isEndurance = ['running', 'cycling', 'swimming'].some((sport) => sport === discipline);
  return isEndurance || OTHER_CARDIO.test(normalizeText(name));
}
