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
const PREFERRED_CELL_HEIGHT = 70;
const MIN_FOOTER_HEIGHT = 30;
const MIN_LAMP_SIZE = 22;
const MAX_LAMP_SIZE = 42;

interface CellMetrics {
  height: number;
  lampSize: number;
  textWidth: number;
}

function measureCell(width: number, height: number): CellMetrics {
  const lampSize = clampValue(
    Math.min(height, width - TEXT_BLOCK.width) - 2 * GLOW_MARGIN,
    MIN_LAMP_SIZE,
    MAX_LAMP_SIZE,
  );
  return { height, lampSize, textWidth: width - lampSize - 2 * GLOW_MARGIN };
}

interface PersonCellProps extends CellMetrics {
  theme: WidgetTheme;
  item: GlanceItem;
}

function PersonCell({ theme, item, height, lampSize, textWidth }: PersonCellProps): ReactElement {
  return (
    <FlexWidget style={{ height, flexDirection: 'row', alignItems: 'center' }}>
      <WidgetLamp theme={theme} lamp={item.lamp} size={lampSize} />
      <FlexWidget style={{ width: textWidth }}>
        <WidgetText theme={theme} variant="name" color="text" text={item.person.name} />
        <WidgetText theme={theme} variant="status" color={item.lamp.color} text={item.label} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function GridLayout(props: LayoutProps): ReactElement {
  const { widget, plan, refreshLabel } = props;
  const { grid } = plan.frame;
  const footerHeight = clampValue(
    widget.height - GRID_PADDING - grid.length * PREFERRED_CELL_HEIGHT,
    MIN_FOOTER_HEIGHT,
    REFRESH_BUTTON_SIZE,
  );
  const columnCount = Math.max(...grid.map(row => row.length));
  const paddingRight = columnCount === 1 ? EDGE_PADDING : GRID_PADDING;
  const cell = measureCell(
    Math.floor((widget.width - GRID_PADDING - paddingRight) / columnCount),
    Math.floor((widget.height - GRID_PADDING - footerHeight) / grid.length),
  );
  const theme = limitFontScale(
    props.theme,
    Math.min(cell.textWidth / TEXT_BLOCK.width, cell.height / TEXT_BLOCK.height),
  );

  return (
    <OverlapWidget style={FILL_PARENT}>
      <FlexWidget style={{ ...FILL_PARENT, padding: GRID_PADDING, paddingBottom: 0 }}>
        {grid.map((row, rowIndex) => (
          <FlexWidget key={rowIndex} style={{ height: cell.height, flexDirection: 'row' }}>
            {row.map(item => (
              <PersonCell key={item.person.followId} theme={theme} item={item} {...cell} />
            ))}
          </FlexWidget>
        ))}
        <FlexWidget
          style={{
            height: footerHeight,
            paddingLeft: GLOW_MARGIN,
            paddingRight: REFRESH_BUTTON_SIZE,
            justifyContent: 'center',
          }}
        >
          <WidgetText theme={theme} variant="caption" color="quiet" text={plan.caption} />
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
