import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

/** For colors that a class name cannot set. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
