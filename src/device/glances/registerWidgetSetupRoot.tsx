import type { ComponentType } from 'react';
import { registerWidgetConfigurationScreen } from 'react-native-android-widget';
import type { WidgetSetupProps } from '@shared/device/glanceHost';
import { parseWidgetInfo } from './widgetProviders';

/** Registers the component that WidgetSetupActivity mounts. Nothing mounts it on iOS. */
export function registerWidgetSetupRoot(SetupRoot: ComponentType<WidgetSetupProps>): void {
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => {
    const { widgetId, size } = parseWidgetInfo(widgetInfo);
    return <SetupRoot widgetId={widgetId} size={size} onClose={setResult} />;
  });
}
