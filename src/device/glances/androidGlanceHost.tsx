import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { planBitmap } from '@features/glances';
import type { GlanceDocument } from '@shared/device/glanceDocument';
import type { GlanceHost, WidgetEvent } from '@shared/device/glanceHost';
import { HomeWidget } from './components/HomeWidget';
import { REFRESH_CLICK_ACTION } from './components/RefreshButton';
import { getWidgetAlarm } from './widgetAlarm';
import { parseWidgetInfo, SIZE_BY_PROVIDER_NAME } from './widgetProviders';

/** If the process ends while it draws, an alarm with this delay repeats the publication. */
const WATCHDOG_DELAY_MS = 15_000;

async function publishDocument(document: GlanceDocument): Promise<void> {
  const alarm = getWidgetAlarm();
  await alarm.scheduleRedraw(WATCHDOG_DELAY_MS);
  const hasExactAlarms = await alarm.hasExactAlarms();
  const redrawDelaysMs: number[] = [];

  function renderWidget(info: WidgetInfo): WidgetRepresentation {
    const nowMs = Date.now();
    const widget = parseWidgetInfo(info);
    const plan = planBitmap(document, widget, { nowMs, hasExactAlarms });
    if (plan.redrawAtMs !== null) redrawDelaysMs.push(plan.redrawAtMs - nowMs);

    const props = { document, widget, plan, fontScale: PixelRatio.getFontScale() };
    return {
      light: <HomeWidget {...props} scheme="light" />,
      dark: <HomeWidget {...props} scheme="dark" />,
    };
  }

  for (const widgetName of Object.keys(SIZE_BY_PROVIDER_NAME)) {
    await requestWidgetUpdate({ widgetName, renderWidget });
  }
  if (redrawDelaysMs.length === 0) await alarm.cancelRedraw();
  else await alarm.scheduleRedraw(Math.min(...redrawDelaysMs));
}

async function createWidgetEvent(task: WidgetTaskHandlerProps): Promise<WidgetEvent> {
  if (task.widgetAction === 'WIDGET_DELETED') {
    return { type: 'delete', widgetId: parseWidgetInfo(task.widgetInfo).widgetId };
  }
  if (await getWidgetAlarm().consumeClockChange()) return { type: 'clockChange' };

  const isRefresh =
    task.widgetAction === 'WIDGET_ADDED' || task.clickAction === REFRESH_CLICK_ACTION;
  return { type: isRefresh ? 'refresh' : 'redraw' };
}

export const androidGlanceHost: GlanceHost = {
  publishDocument,
  registerEventHandler(handler) {
    registerWidgetTaskHandler(async task => handler(await createWidgetEvent(task)));
  },
};
