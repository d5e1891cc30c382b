import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import type { ListColor } from '../domain/list';
import { getTheme, useTheme } from './theme';

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <PaperProvider theme={getTheme(scheme)}>{children}</PaperProvider>;
}

interface AccentProviderProps {
  color: ListColor | null | undefined;
  children: ReactNode;
}

/** Makes a list's colour the primary colour of a subtree, including its sheets and dialogs. */
export function AccentProvider({ color, children }: AccentProviderProps) {
  const { scheme } = useTheme();
  return <PaperThemeProvider theme={getTheme(scheme, color)}>{children}</PaperThemeProvider>;
}
