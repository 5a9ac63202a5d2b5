import type { ReactElement } from 'react';
import { TextWidget, type ColorProp } from 'react-native-android-widget';
import { ICON_GLYPHS, type IconName } from '@shared/theme/iconGlyphs';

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
      text={String.fromCodePoint(ICON_GLYPHS[name])}
      allowFontScaling={false}
      style={{ color, fontFamily: ICON_FONT_FILE_NAME, fontSize: size }}
    />
  );
}
