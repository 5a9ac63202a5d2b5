import { NativeModules } from 'react-native';

/** Implemented in WidgetAlarmModule.kt. */
interface WidgetAlarm {
  hasExactAlarms(): Promise<boolean>;
  /** Replaces the pending redraw. `delayMs` is elapsed time, so the wall clock cannot move it. */
  scheduleRedraw(delayMs: number): Promise<void>;
  cancelRedraw(): Promise<void>;
  /** Resolves true if the wall clock was set since the previous call. */
  consumeClockChange(): Promise<boolean>;
}

export function getWidgetAlarm(): WidgetAlarm {
  return NativeModules.DoorlightWidgetAlarm;
}
