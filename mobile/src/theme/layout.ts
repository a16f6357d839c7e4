export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = {
  segment: 2,
  ticket: 6,
  field: 12,
  tile: 16,
  card: 24,
  display: 28,
  sheet: 36,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  sheetHeader: 68,
  button: 56,
  row: 56,
  chip: 38,
  iconButton: 40,
  iconBadge: 40,
  icon: 20,
  iconSmall: 16,
  iconLarge: 24,
  raisedButton: 56,
  primaryButton: 140,
  primaryButtonCompact: 104,
  beltBanner: 44,
  /** Below this window height the hardware screens shrink. */
  compactWindowHeight: 740,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;
