export const BODY_REGION_LABELS = {
  head: 'Head',
  neck: 'Neck',
  shoulder: 'Shoulder',
  chest: 'Chest',
  upper_back: 'Upper back',
  ribs: 'Ribs',
  lower_back: 'Lower back',
  upper_arm: 'Upper arm',
  elbow: 'Elbow',
  wrist: 'Wrist',
  hand: 'Hand',
  hip: 'Hip',
  glute: 'Glute',
  thigh: 'Thigh',
  hamstring: 'Hamstring',
  knee: 'Knee',
  shin: 'Shin',
  calf: 'Calf',
  ankle: 'Ankle',
  foot: 'Foot',
};

export type BodyRegion = keyof typeof BODY_REGION_LABELS;

/** undefined for a typed body part, and for a region from a newer version of the app. */
export function getRegionLabel(region: string | null): string | undefined {
  return BODY_REGION_LABELS[region as BodyRegion];
}
