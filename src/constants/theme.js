import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

function buildTheme(paperTheme, navigationTheme, tokens) {
  return {
    ...paperTheme,
    tokens,
    colors: {
      ...paperTheme.colors,
      primary: tokens.primary,
      onPrimary: tokens.onFill,
      background: tokens.background,
      surface: tokens.card,
      onSurface: tokens.text,
      onSurfaceVariant: tokens.secondaryText,
      outline: tokens.inputBorder,
      outlineVariant: tokens.divider,
      error: tokens.danger,
      backdrop: '#020617a6',
    },
    navigationTheme: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, primary: tokens.primary, background: tokens.background },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, DefaultTheme, LIGHT_COLORS);
export const DARK_THEME = buildTheme(MD3DarkTheme, DarkTheme, DARK_COLORS);
