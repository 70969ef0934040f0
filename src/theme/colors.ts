export const lightColors = {
  background: '#F8F3EA',
  surface: '#FFFDF9',
  surfaceVariant: '#EFE7DA',
  onSurface: '#241E1A',
  onSurfaceVariant: '#6C6258',
  outline: '#94887A',
  outlineVariant: '#E4DACA',
  primary: '#B23F1B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FBE3D5',
  onPrimaryContainer: '#7A2A10',
  secondary: '#463E7E',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#E7E3F6',
  onSecondaryContainer: '#463E7E',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FADFDB',
  onErrorContainer: '#7D1A14',
  inverseSurface: '#241E1A',
  inverseOnSurface: '#F8F3EA',
};

export type ColorRole = keyof typeof lightColors;

export const darkColors: Record<ColorRole, string> = {
  background: '#14121B',
  surface: '#1F1C29',
  surfaceVariant: '#2B2738',
  onSurface: '#F2ECE3',
  onSurfaceVariant: '#A9A2B4',
  outline: '#726B82',
  outlineVariant: '#322E40',
  primary: '#FF9B6B',
  onPrimary: '#2A1206',
  primaryContainer: '#47251A',
  onPrimaryContainer: '#FFC9AD',
  secondary: '#C3BBF5',
  onSecondary: '#1D1840',
  secondaryContainer: '#2F2A50',
  onSecondaryContainer: '#C3BBF5',
  error: '#FF9C94',
  onError: '#3B0906',
  errorContainer: '#4A1F22',
  onErrorContainer: '#FFD0CB',
  inverseSurface: '#F2ECE3',
  inverseOnSurface: '#14121B',
};

/** Colors that are the same in light and dark. */
export const fixedColors = { white: '#FFFFFF', black: '#000000' };

/** Gradient stops from top to bottom, the same in light and dark. */
export const gradients = {
  open: ['#F2B04E', '#CF4A22'],
  closed: ['#8F84E0', '#5A4FB0'],
  night: ['#0E0C1E', '#2B2560', '#8A4A5C'],
  bold: ['#FFB443', '#F0532B'],
} as const;
