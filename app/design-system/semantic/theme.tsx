import { createContext, type ReactNode, use, useMemo } from 'react';

import { type Colors, type ColorScheme, resolveColors, type Surface } from './colors';

interface Theme {
  scheme: ColorScheme;
  surface: Surface;
  colors: Colors;
}

function createTheme(scheme: ColorScheme, surface: Surface): Theme {
  return { scheme, surface, colors: resolveColors(scheme, surface) };
}

const ThemeContext = createContext(createTheme('light', 'canvas'));

/** Returns the colors that are readable on the nearest surface. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  /** Defaults to the scheme of the enclosing provider. */
  scheme?: ColorScheme;
  surface: Surface;
  children: ReactNode;
}

/** Declares the surface behind `children`. It draws nothing. */
export function ThemeProvider({ scheme, surface, children }: ThemeProviderProps): ReactNode {
  const parentScheme = useTheme().scheme;
  const resolvedScheme = scheme ?? parentScheme;
  const theme = useMemo(() => createTheme(resolvedScheme, surface), [resolvedScheme, surface]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
