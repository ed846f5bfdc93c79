import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearance } from '../store/appearance';
import { schemes, type Colors } from './colors';

export function useScheme(): keyof typeof schemes {
  const chosen = useAppearance((state) => state.choice);
  const system = useColorScheme();
  if (chosen !== 'system') return chosen;
  return system === 'dark' ? 'dark' : 'light';
}

/** Provided once at the root, so that a screen's many texts share one subscription. */
export const ColorsContext = createContext(schemes.light);

export const useColors = () => use(ColorsContext);

/** Makes a hook for styles that depend on the colours. Each scheme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = new Map<Colors, Styles>();
  function sheetFor(colors: Colors): Styles {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  return function useStyles(): Styles {
    return sheetFor(useColors());
  };
}
