import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { fontFamilies, palettes, type Palette } from './src/shared/theme/tokens';

const SPACING_STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15, 16];

/** Each of these declares variables on every element, which slows down every style resolution. */
const UNUSED_CORE_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]),
  );
}

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  corePlugins: {
    // A phone gets no CSS reset, so the browser preview must not depend on one.
    preflight: false,
    ...Object.fromEntries(UNUSED_CORE_PLUGINS.map(name => [name, false])),
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.dark).map(token => [token, `var(--color-${token})`]),
      ),
    },
    fontFamily: fontFamilies,
    spacing: Object.fromEntries(SPACING_STEPS.map(step => [step, `${step * 4}px`])),
    extend: {
      borderRadius: { field: '18px', card: '20px', panel: '28px' },
      maxWidth: { content: '560px' },
    },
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
