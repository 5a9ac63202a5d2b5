import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { ColorToken } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface FillProps {
  gradientId: string;
  children: ReactElement;
}

function Fill({ gradientId, children }: FillProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>{children}</Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The vertical gradient ends early, so that raised controls stand out from the light canvas. */
const GRADIENT_END_BY_DIRECTION = { vertical: { x2: 0, y2: 0.25 }, diagonal: { x2: 1, y2: 1 } };

interface LinearFillProps {
  from: ColorToken;
  to: ColorToken;
  direction: keyof typeof GRADIENT_END_BY_DIRECTION;
}

/** Fills its parent, behind the parent's other children. */
export const LinearFill = memo(function LinearFill({
  from,
  to,
  direction,
}: LinearFillProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Fill gradientId={gradientId}>
      <LinearGradient id={gradientId} x1={0} y1={0} {...GRADIENT_END_BY_DIRECTION[direction]}>
        <Stop offset={0} stopColor={palette[from]} />
        <Stop offset={1} stopColor={palette[to]} />
      </LinearGradient>
    </Fill>
  );
});

interface GlowFillProps {
  color: ColorToken;
  opacity: number;
}

/** Fills its parent with a glow that fades from the center to the edges. */
export function GlowFill({ color, opacity }: GlowFillProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Fill gradientId={gradientId}>
      <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
        <Stop offset={0} stopColor={palette[color]} stopOpacity={opacity} />
        <Stop offset={1} stopColor={palette[color]} stopOpacity={0} />
      </RadialGradient>
    </Fill>
  );
}
