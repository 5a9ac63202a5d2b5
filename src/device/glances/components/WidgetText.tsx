import type { ReactElement } from 'react';
import { TextWidget } from 'react-native-android-widget';
import type { ColorToken } from '@shared/theme/tokens';
import type { WidgetTheme } from './widgetLayout';

const STYLE_BY_VARIANT = {
  title: { font: 'display', fontSize: 18 },
  prompt: { font: 'heading', fontSize: 15 },
  name: { font: 'heading', fontSize: 15 },
  status: { font: 'strong', fontSize: 12 },
  caption: { font: 'body', fontSize: 11 },
} as const;

interface WidgetTextProps {
  theme: WidgetTheme;
  variant: keyof typeof STYLE_BY_VARIANT;
  color: ColorToken;
  text: string;
  maxLines?: number;
}

export function WidgetText(props: WidgetTextProps): ReactElement {
  const { theme, variant, color, text, maxLines = 1 } = props;
  const { font, fontSize } = STYLE_BY_VARIANT[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: theme.palette[color],
        fontFamily: theme.fonts[font],
        fontSize: fontSize * theme.fontScale,
        textAlign: variant === 'prompt' ? 'center' : undefined,
      }}
    />
  );
}
