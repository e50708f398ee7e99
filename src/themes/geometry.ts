export const SPACING = {
  tiny: 4,
  small: 8,
  gap: 12,
  gutter: 16,
  large: 24,
} as const;

export const RADII = {
  badge: 8,
  input: 10,
  card: 14,
  sheet: 20,
  pill: 999,
} as const;

export const SIZES = {
  icon: 20,
  touchTarget: 48,
  control: 56,
  row: 60,
  tabBar: 60,
  scanButton: 72,
} as const;
