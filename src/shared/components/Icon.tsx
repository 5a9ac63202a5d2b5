import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { memo, type ComponentProps, type ReactElement } from 'react';
import type { ColorToken } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  color: ColorToken;
  size?: number;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export const Icon = memo(function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
