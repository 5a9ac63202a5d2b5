import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { WidgetIcon } from './WidgetIcon';
import { FILL_PARENT, limitFontScale, type LayoutProps } from './widgetLayout';
import { WidgetText } from './WidgetText';

/** The side of the square that the icon and the longest prompt fill at a font scale of 1. */
const PROMPT_SIZE = 130;

export function PromptLayout({ theme, widget, plan }: LayoutProps): ReactElement {
  return (
    <FlexWidget
      style={{
        ...FILL_PARENT,
        paddingHorizontal: 8,
        flexGap: 6,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <WidgetIcon name="add-circle" size={36} color={theme.palette.brand} />
      <WidgetText
        theme={limitFontScale(theme, Math.min(widget.width, widget.height) / PROMPT_SIZE)}
        variant="prompt"
        color="brand"
        text={plan.frame.prompt}
        maxLines={3}
      />
    </FlexWidget>
  );
}
