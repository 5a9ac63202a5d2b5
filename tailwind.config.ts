import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { fontFamilies, palettes, type Palette } from './src/shared/theme/tokens';

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]),
  );
}

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.dark).map(token => [token, `var(--color-${token})`]),
      ),
    },
    fontFamily: fontFamilies,
  },
  plugins: [
    plugin(api =>
      api.addBase({
        ':root': toCssVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
