import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { WidgetIcon } from './WidgetIcon';
import { FILL_PARENT, type WidgetTheme } from './widgetLayout';

export const REFRESH_CLICK_ACTION = 'REFRESH';
export const REFRESH_BUTTON_SIZE = 48;

interface RefreshButtonProps {
  theme: WidgetTheme;
  label: string;
  corner: 'top' | 'bottom';
  /** Lowers the icon within its touch target. */
  paddingTop?: number;
}

/** A layer over the content, so that the touch target takes no room from a short widget. */
export function RefreshButton(props: RefreshButtonProps): ReactElement {
  const { theme, label, corner, paddingTop = 0 } = props;
  const justifyContent = corner === 'top' ? 'flex-start' : 'flex-end';
  return (
    <FlexWidget style={{ ...FILL_PARENT, alignItems: 'flex-end', justifyContent }}>
      <FlexWidget
        clickAction={REFRESH_CLICK_ACTION}
        accessibilityLabel={label}
        style={{
          width: REFRESH_BUTTON_SIZE,
          height: REFRESH_BUTTON_SIZE,
          borderRadius: REFRESH_BUTTON_SIZE / 2,
          paddingTop,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <WidgetIcon name="refresh" size={20} color={theme.palette.brand} />
      </FlexWidget>
    </FlexWidget>
  );
}
