export { type ColorRole, darkColors, fixedColors, gradients, lightColors } from './colors';
export { DARK_MODAL_OPTIONS, DarkThemeScope } from './DarkThemeScope';
export { layout, radii, spacing } from './spacing';
export { type IconName, ThemeProvider } from './ThemeProvider';
export {
  fontFamilies,
  getMarkStyle,
  maxFontScales,
  type TextVariant,
  typography,
} from './typography';
export { useAppTheme } from './useAppTheme';
export { useNavigationTheme } from './useNavigationTheme';
