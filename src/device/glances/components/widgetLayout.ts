import type { BitmapPlan } from '@features/glances';
import type { GlanceDocument } from '@shared/device/glanceDocument';
import type { Palette } from '@shared/theme/tokens';
import type { PlacedWidget } from '../widgetProviders';

export const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;
export const EDGE_PADDING = 14;

/** Smaller text would be unreadable, so it is truncated instead. */
const MIN_FONT_SCALE = 0.9;

/** The library calls components as plain functions, so the theme cannot come from a context. */
export interface WidgetTheme {
  palette: Palette;
  fonts: GlanceDocument['fonts'];
  fontScale: number;
}

export interface LayoutProps {
  theme: WidgetTheme;
  widget: PlacedWidget;
  plan: BitmapPlan;
  refreshLabel: string;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** A bitmap cannot scroll, so its text is scaled to fit. */
export function limitFontScale(theme: WidgetTheme, maxFontScale: number): WidgetTheme {
  return { ...theme, fontScale: Math.min(theme.fontScale, Math.max(MIN_FONT_SCALE, maxFontScale)) };
}
