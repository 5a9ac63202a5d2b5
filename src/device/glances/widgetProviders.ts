import type { WidgetInfo } from 'react-native-android-widget';
import type { WidgetConfig, WidgetSize } from '@shared/device/glanceDocument';

/** The library identifies a widget by the name of its provider class. */
export const SIZE_BY_PROVIDER_NAME: Record<string, WidgetSize> = {
  SmallWidget: 'small',
  MediumWidget: 'medium',
  LargeWidget: 'large',
};

/** `width` and `height` are in dp. */
export interface PlacedWidget extends Pick<WidgetConfig, 'widgetId' | 'size'> {
  width: number;
  height: number;
}

export function parseWidgetInfo({ widgetName, widgetId, width, height }: WidgetInfo): PlacedWidget {
  const size = SIZE_BY_PROVIDER_NAME[widgetName];
  if (!size) throw new Error(`widgetName "${widgetName}" is not in SIZE_BY_PROVIDER_NAME.`);
  return { widgetId: String(widgetId), size, width, height };
}
