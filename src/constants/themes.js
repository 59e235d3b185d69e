// colors.json names each colour once. Here it is handed to Tailwind's variables, Paper and navigation.
import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { vars } from 'nativewind';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import palette from './colors.json';

function makeTheme(scheme, paper, navigation) {
  const colors = { ...palette.fixed, ...palette[scheme] };
  return {
    dark: scheme === 'dark',
    colors,
    variables: vars(palette[scheme]),
    paper: {
      ...paper,
      colors: {
        ...paper.colors,
        primary: colors.accent,
        primaryContainer: colors.green,
        onPrimaryContainer: colors.ink,
        surface: colors.card,
        onSurface: colors.strong,
        onSurfaceVariant: colors.soft,
        error: colors.danger,
        backdrop: colors.scrim,
        elevation: {
          ...paper.colors.elevation,
          level1: colors.card,
          level2: colors.card,
          level3: colors.card,
        },
      },
    },
    navigation: {
      ...navigation,
      colors: {
        ...navigation.colors,
        background: colors.page,
        card: colors.ink,
        primary: colors.green,
      },
    },
  };
}

export const THEMES = {
  light: makeTheme('light', MD3LightTheme, DefaultTheme),
  dark: makeTheme('dark', MD3DarkTheme, DarkTheme),
};
