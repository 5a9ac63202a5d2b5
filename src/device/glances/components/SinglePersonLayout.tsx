import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';
import type { GlanceItem } from '@features/glances';
import { REFRESH_BUTTON_SIZE, RefreshButton } from './RefreshButton';
import { GLOW_MARGIN, WidgetLamp } from './WidgetLamp';
import {
  clampValue,
  EDGE_PADDING,
  FILL_PARENT,
  limitFontScale,
  type LayoutProps,
} from './widgetLayout';
import { WidgetText } from './WidgetText';

/** The size of the name, status and caption together, at a font scale of 1. */
const TEXT_BLOCK = { width: 122, height: 54 };
const TITLE_LINE_HEIGHT = 25;
const MIN_PADDING = 4;
const MIN_LAMP_SIZE = 28;
const MAX_LAMP_SIZE = 56;

interface SinglePersonLayoutProps extends LayoutProps {
  item: GlanceItem;
}

export function SinglePersonLayout(props: SinglePersonLayoutProps): ReactElement {
  const { widget, plan, item, refreshLabel } = props;
  const paddingRight = clampValue(
    widget.width - EDGE_PADDING - TEXT_BLOCK.width,
    MIN_PADDING,
    EDGE_PADDING,
  );
  const contentWidth = widget.width - EDGE_PADDING - paddingRight;
  const contentHeight = widget.height - 2 * EDGE_PADDING - GLOW_MARGIN;
  const lampSize = clampValue(
    Math.min(contentHeight - TEXT_BLOCK.height, widget.width - EDGE_PADDING - REFRESH_BUTTON_SIZE),
    MIN_LAMP_SIZE,
    MAX_LAMP_SIZE,
  );
  const textHeight = contentHeight - lampSize;
  const theme = limitFontScale(
    props.theme,
    Math.min(contentWidth / TEXT_BLOCK.width, textHeight / TEXT_BLOCK.height),
  );
  const canWrapName = textHeight >= (TEXT_BLOCK.height + TITLE_LINE_HEIGHT) * theme.fontScale;

  return (
    <OverlapWidget style={FILL_PARENT}>
      <FlexWidget style={{ padding: EDGE_PADDING - GLOW_MARGIN }}>
        <WidgetLamp theme={theme} lamp={item.lamp} size={lampSize} />
      </FlexWidget>
      <FlexWidget
        style={{
          ...FILL_PARENT,
          justifyContent: 'flex-end',
          padding: EDGE_PADDING,
          paddingRight,
        }}
      >
        <WidgetText
          theme={theme}
          variant="title"
          color="text"
          text={item.person.name}
          maxLines={canWrapName ? 2 : 1}
        />
        <WidgetText theme={theme} variant="status" color={item.lamp.color} text={item.label} />
        <WidgetText theme={theme} variant="caption" color="quiet" text={plan.caption} />
      </FlexWidget>
      <RefreshButton theme={theme} label={refreshLabel} corner="top" />
    </OverlapWidget>
  );
}
