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
  type WidgetTheme,
} from './widgetLayout';
import { WidgetText } from './WidgetText';

/** The size of a name above the longest status label, at a font scale of 1. */
const TEXT_BLOCK = { width: 98, height: 36 };
const GRID_PADDING = EDGE_PADDING - GLOW_MARGIN;
const PREFERRED_CELL_HEIGHT = 56;
const MIN_FOOTER_HEIGHT = 26;
const MIN_LAMP_SIZE = 22;
const MAX_LAMP_SIZE = 48;
const MAX_CAPTION_FONT_SCALE = 1.4;

interface PersonCellProps {
  theme: WidgetTheme;
  item: GlanceItem;
  width: number;
  height: number;
}

function PersonCell({ item, width, height, ...props }: PersonCellProps): ReactElement {
  const lampSize = clampValue(
    Math.min(height, width - TEXT_BLOCK.width) - 2 * GLOW_MARGIN,
    MIN_LAMP_SIZE,
    MAX_LAMP_SIZE,
  );
  const textWidth = width - lampSize - 2 * GLOW_MARGIN;
  const theme = limitFontScale(
    props.theme,
    Math.min(textWidth / TEXT_BLOCK.width, height / TEXT_BLOCK.height),
  );
  return (
    <FlexWidget style={{ width, height, flexDirection: 'row', alignItems: 'center' }}>
      <WidgetLamp theme={theme} lamp={item.lamp} size={lampSize} />
      <FlexWidget style={{ width: textWidth }}>
        <WidgetText theme={theme} variant="name" color="text" text={item.person.name} />
        <WidgetText theme={theme} variant="status" color={item.lamp.color} text={item.label} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function GridLayout({ theme, widget, plan, refreshLabel }: LayoutProps): ReactElement {
  const { grid } = plan.frame;
  const footerHeight = clampValue(
    widget.height - GRID_PADDING - grid.length * PREFERRED_CELL_HEIGHT,
    MIN_FOOTER_HEIGHT,
    REFRESH_BUTTON_SIZE,
  );
  const columnCount = Math.max(...grid.map(row => row.length));
  const cellWidth = Math.floor((widget.width - 2 * GRID_PADDING) / columnCount);
  const cellHeight = Math.floor((widget.height - GRID_PADDING - footerHeight) / grid.length);

  return (
    <OverlapWidget style={FILL_PARENT}>
      <FlexWidget style={{ ...FILL_PARENT, padding: GRID_PADDING, paddingBottom: 0 }}>
        {grid.map((row, rowIndex) => (
          <FlexWidget key={rowIndex} style={{ height: cellHeight, flexDirection: 'row' }}>
            {row.map(item => (
              <PersonCell
                key={item.person.followId}
                theme={theme}
                item={item}
                width={cellWidth}
                height={cellHeight}
              />
            ))}
          </FlexWidget>
        ))}
        <FlexWidget
          style={{ height: footerHeight, paddingLeft: GLOW_MARGIN, justifyContent: 'center' }}
        >
          <WidgetText
            theme={limitFontScale(theme, MAX_CAPTION_FONT_SCALE)}
            variant="caption"
            color="quiet"
            text={plan.caption}
          />
        </FlexWidget>
      </FlexWidget>
      <RefreshButton
        theme={theme}
        label={refreshLabel}
        corner="bottom"
        paddingTop={REFRESH_BUTTON_SIZE - footerHeight}
      />
    </OverlapWidget>
  );
}
