import { Icon } from '@shared/components/Icon';
import { usePalette } from '@shared/theme/usePalette';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { getStatusAppearance, type StatusAppearance } from '../services/statusAppearance';
import type { Person } from '../store/person';

const GLOW_ALPHA_HEX = '47';

/** A wider glow would be cut off at the top of Person detail's scroll view. */
const MAX_GLOW_RADIUS = 32;

interface LampProps extends Pick<Person, 'status' | 'isConfirmed'> {
  size: number;
}

/** Has no color transition, because a fade would show the previous status after it ended. */
export function Lamp({ status, isConfirmed, size }: LampProps): ReactElement {
  const palette = usePalette();
  const { icon, variant, color } = getStatusAppearance({ status, isConfirmed });
  const glowRadius = Math.min(Math.round(size * 0.4), MAX_GLOW_RADIUS);

  const styleByVariant: Record<StatusAppearance['variant'], ViewStyle> = {
    lit: {
      backgroundColor: palette[color],
      boxShadow: `0px 0px ${glowRadius}px ${palette[color]}${GLOW_ALPHA_HEX}`,
    },
    off: { backgroundColor: palette.raised },
    outline: { borderColor: palette[color], borderWidth: Math.max(2, Math.round(size / 36)) },
  };

  return (
    <View
      testID={`lamp-${status}-${variant}`}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        borderCurve: 'continuous',
        alignItems: 'center',
        justifyContent: 'center',
        ...styleByVariant[variant],
      }}
    >
      <Icon name={icon} size={size / 2} color={variant === 'lit' ? 'on-lamp' : color} />
    </View>
  );
}
