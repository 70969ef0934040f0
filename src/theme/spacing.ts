/** A 4-point scale. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { control: 12, tile: 14, card: 20, sheet: 28, pill: 999 } as const;

export const layout = {
  screenMargin: 20,
  maxColumnWidth: 640,
  touchTarget: 44,
  buttonHeight: 56,
} as const;
