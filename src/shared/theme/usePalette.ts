import { createContext, useContext } from 'react';
import { palettes, type ColorScheme, type Palette } from './tokens';

/** Provided once per root, because each `useColorScheme` call adds a listener of its own. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For colors that a class name cannot set. */
export function usePalette(): Palette {
  return palettes[useContext(ColorSchemeContext)];
}
