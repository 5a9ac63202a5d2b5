import glyphMap from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import type { ReactElement } from 'react';
import { TextWidget, type ColorProp } from 'react-native-android-widget';
import type { IconName } from '@shared/components/Icon';

/** The library finds a font by its file name in assets/fonts. */
const ICON_FONT_FILE_NAME = 'MaterialIcons';

interface WidgetIconProps {
  name: IconName;
  size: number;
  color: ColorProp;
}

/** The library's IconWidget is sized in sp, so enlarged text would push it out of its lamp. */
export function WidgetIcon({ name, size, color }: WidgetIconProps): ReactElement {
  return (
    <TextWidget
      text={String.fromCodePoint(glyphMap[name])}
      allowFontScaling={false}
      style={{ color, fontFamily: ICON_FONT_FILE_NAME, fontSize: size }}
    />
  );
}
