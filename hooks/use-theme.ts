import { use } from 'react';
import type { StyleSheet } from 'react-native';

import type { Theme, ThemeColors } from '@/config/theme';
import { ThemeContext } from '@/providers/theme-provider';

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for styles that depend on colors. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme.colors);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
