import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, funeralThemes, type Theme, themes } from '@/config/theme';

export const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: ColorScheme | 'system' }>) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

/** Switches `children` to the gray palette while `isFuneral` is true. */
export function ThemeScope({ isFuneral, children }: PropsWithChildren<{ isFuneral: boolean }>) {
  const { colorScheme } = use(ThemeContext);
  const theme = (isFuneral ? funeralThemes : themes)[colorScheme];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
