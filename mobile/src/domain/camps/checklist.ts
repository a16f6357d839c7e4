import { isEqual } from 'es-toolkit';

import { createId } from '@/domain/records/ids';
import type { Camp, Schemas } from '@/types/records';

export type ChecklistItem = Schemas['ChecklistItem'];

const ITEMS_BY_ART: Partial<Record<string, string[]>> = {
  bjj: [
    'Check kit against the rules',
    'Weigh yourself in your kit',
    'Pack ID, tape and mouthguard',
  ],
  mma: ['Send in medicals and licence', 'Confirm your corner', 'Pack mouthguard, cup and shorts'],
  muay_thai: ['Send in medicals', 'Confirm your corner', 'Pack mouthguard, cup and mongkhon'],
  boxing: ['Check your medical card', 'Confirm your corner', 'Pack wraps, boots and mouthguard'],
  wrestling: ['Check skin and trim nails', 'Pack singlets, shoes and ID'],
  judo: ['Check judogi against the rules', 'Pack ID, belt and tape'],
  karate: ['Check protection against the rules', 'Pack ID, belts and mouthguard'],
  taekwondo: ['Check protection against the rules', 'Pack ID, dobok and mouthguard'],
};

function listDefaultTexts(art: string): string[] {
  return [
    'Confirm registration',
    'Last hard round',
    ...(ITEMS_BY_ART[art] ?? ['Check kit against the rules', 'Pack ID and mouthguard']),
    'Plan food after the weigh-in',
  ];
}

export function buildChecklistItem(text: string): ChecklistItem {
  return { id: createId(), text, isDone: false };
}

export function buildDefaultChecklist(art: string): ChecklistItem[] {
  return listDefaultTexts(art).map(buildChecklistItem);
}

/** The checklist after a change of sport: the new default, unless it was edited or ticked. */
export function getChecklistForArt(camp: Camp, art: string): ChecklistItem[] {
  const texts = camp.checklist.map(({ text }) => text);
  const isUnmodified =
    isEqual(texts, listDefaultTexts(camp.art)) && !camp.checklist.some(({ isDone }) => isDone);
  return art !== camp.art && isUnmodified ? buildDefaultChecklist(art) : camp.checklist;
}

export function toggleChecklistItem(camp: Camp, itemId: string): Camp {
  const checklist = camp.checklist.map((item) =>
    item.id === itemId ? { ...item, isDone: !item.isDone } : item,
  );
  return { ...camp, checklist };
}
