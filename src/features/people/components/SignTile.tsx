import { getStatusAppearance, Lamp, type Person } from '@features/presence';
import { GlowFill } from '@shared/components/GradientFill';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SignLayout } from '../services/signLayout';
import { SignText } from './SignText';

/** Sizes in layout units. */
const LAMP_SIZE_BY_DIRECTION = { row: 2.7, column: 3.2 };
const SPACING = 0.45;

interface SignTileProps extends SignLayout {
  person: Person;
}

export const SignTile = memo(function SignTile({ person, ...layout }: SignTileProps): ReactElement {
  const { columnCount, direction, unit } = layout;
  const { variant, color } = getStatusAppearance(person);

  return (
    <View
      accessible
      testID="sign-tile"
      className="items-center justify-center"
      style={{
        width: `${100 / columnCount}%`,
        flexDirection: direction,
        gap: SPACING * unit,
        padding: SPACING * unit,
      }}
    >
      {variant === 'lit' && <GlowFill color={color} opacity={0.2} />}
      <Lamp
        status={person.status}
        isConfirmed={person.isConfirmed}
        size={LAMP_SIZE_BY_DIRECTION[direction] * unit}
      />
      <SignText person={person} layout={layout} />
    </View>
  );
});
