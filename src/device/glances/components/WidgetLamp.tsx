import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  type FlexWidgetStyle,
} from 'react-native-android-widget';
import type { LampStyle } from '@shared/device/glanceDocument';
import { WidgetIcon } from './WidgetIcon';
import { FILL_PARENT, type WidgetTheme } from './widgetLayout';

/** The space on each side of a lamp for its glow. */
export const GLOW_MARGIN = 9;

const CENTER_CHILDREN = { alignItems: 'center', justifyContent: 'center' } as const;

/** The library has no shadows, and its SVG renderer has no blur. */
function createGlowSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100" viewBox="0 0 100 100">
    <defs>
      <radialGradient id="glow">
        <stop offset="0.45" stop-color="${color}" stop-opacity="0.35"/>
        <stop offset="0.8" stop-color="${color}" stop-opacity="0.07"/>
        <stop offset="1" stop-color="${color}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <circle cx="50" cy="50" r="50" fill="url(#glow)"/>
  </svg>`;
}

interface WidgetLampProps {
  theme: WidgetTheme;
  lamp: LampStyle;
  size: number;
}

export function WidgetLamp({ theme: { palette }, lamp, size }: WidgetLampProps): ReactElement {
  const color = palette[lamp.color];
  const isLit = lamp.variant === 'lit';
  const outerSize = size + 2 * GLOW_MARGIN;
  const shape = { ...CENTER_CHILDREN, width: size, height: size, borderRadius: size * 0.3 };
  const styleByVariant: Record<LampStyle['variant'], FlexWidgetStyle> = {
    lit: { backgroundColor: color },
    off: { backgroundColor: palette.raised },
    outline: { borderColor: color, borderWidth: 2 },
  };

  return (
    <OverlapWidget style={{ width: outerSize, height: outerSize }}>
      {isLit && <SvgWidget svg={createGlowSvg(color)} style={FILL_PARENT} />}
      <FlexWidget style={{ ...FILL_PARENT, ...CENTER_CHILDREN }}>
        <FlexWidget style={{ ...shape, ...styleByVariant[lamp.variant] }}>
          <WidgetIcon name={lamp.icon} size={size / 2} color={isLit ? palette['on-lamp'] : color} />
        </FlexWidget>
      </FlexWidget>
    </OverlapWidget>
  );
}
