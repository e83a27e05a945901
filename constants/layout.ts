export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = {
  iconTile: 12,
  control: 16,
  card: 18,
  dialog: 22,
  sheet: 28,
  round: 999,
} as const;

export const SIZES = {
  border: 1,
  touchTarget: 44,
  row: 64,
  rowPaddingHorizontal: 14,
  input: 50,
  button: 52,
  key: 54,
  chip: 34,
  addButton: 56,
  icon: 20,
  iconTile: 40,
} as const;

/** The bottom padding that lets a list scroll clear of the add button. */
export const ADD_BUTTON_CLEARANCE = SIZES.addButton + SPACING.xxl;
