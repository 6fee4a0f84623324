import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { themes, type ForegroundColor, type Theme, type Tone } from './tokens';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

function isTone(theme: Theme, color: ForegroundColor): color is Tone {
  return color in theme.tones;
}

export function resolveColor(theme: Theme, color: ForegroundColor): string {
  return isTone(theme, color) ? theme.tones[color].ink : theme.text[color];
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByKey((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
