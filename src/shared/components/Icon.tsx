import { createIconSet } from '@react-native-vector-icons/common';
import { memo, type ReactElement } from 'react';
import { ICON_GLYPHS, type IconName } from '../theme/iconGlyphs';
import type { ColorToken } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** The font file is linked by @react-native-vector-icons/material-icons. */
const MaterialIcon = createIconSet(ICON_GLYPHS, {
  postScriptName: 'MaterialIcons-Regular',
  fontFileName: 'MaterialIcons.ttf',
});

interface IconProps {
  name: IconName;
  color: ColorToken;
  size?: number;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export const Icon = memo(function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return <MaterialIcon aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
