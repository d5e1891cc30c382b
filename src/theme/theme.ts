import { Platform } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
} from 'react-native-paper';

import type { ListColor } from '../domain/list';
import { mixColors, PALETTES, type ColorScheme } from './palette';
import { fontFamily } from './typography';

const paperFonts = configureFonts({ config: { fontFamily: fontFamily.regular } });

function createTheme(scheme: ColorScheme, accent: ListColor) {
  const { accents, tintRatio, ...neutrals } = PALETTES[scheme];
  const inverse = PALETTES[scheme === 'dark' ? 'light' : 'dark'];
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const primary = accents[accent];
  return {
    ...base,
    scheme,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      ...neutrals,
      onBackground: neutrals.onSurface,
      outline: mixColors(neutrals.onSurfaceVariant, neutrals.surface, 0.75),
      primary,
      primaryContainer: mixColors(primary, neutrals.surface, tintRatio),
      onPrimaryContainer: primary,
      primaryShadow: scheme === 'dark' ? '#00000066' : `${primary}47`,
      error: accents.red,
      onError: neutrals.onPrimary,
      errorContainer: mixColors(accents.red, neutrals.surface, tintRatio),
      onErrorContainer: accents.red,
      inverseSurface: neutrals.onSurface,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.accents.blue,
      inverseError: inverse.accents.red,
      switchThumb: PALETTES.light.surface,
      // Android paints the selection opaquely behind the text; iOS also uses it for the caret.
      textSelection: Platform.OS === 'android' ? `${primary}55` : primary,
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;

export type ColorToken = Exclude<keyof Theme['colors'], 'elevation'>;

const themes = new Map<string, Theme>();

/** Returns the same object for the same arguments. A list without a colour is blue. */
export function getTheme(scheme: ColorScheme, accent?: ListColor | null): Theme {
  const key = `${scheme}:${accent ?? 'blue'}`;
  const theme = themes.get(key) ?? createTheme(scheme, accent ?? 'blue');
  themes.set(key, theme);
  return theme;
}

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
