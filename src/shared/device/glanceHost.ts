import type { GlanceDocument, WidgetConfig } from './glanceDocument';

/** Only Android raises events. Apple's surfaces redraw and fetch without JavaScript. */
export type WidgetEvent =
  { type: 'redraw' | 'refresh' | 'clockChange' } | { type: 'delete'; widgetId: string };

export interface GlanceHost {
  /** Redraws every surface from `document`, even if it equals the previous one. */
  publishDocument(document: GlanceDocument): Promise<void>;
  /** Call once, at startup. A headless process lasts until the promise of `handler` settles. */
  registerEventHandler?(handler: (event: WidgetEvent) => Promise<void>): void;
}

export interface WidgetSetupProps extends Pick<WidgetConfig, 'widgetId' | 'size'> {
  /** `cancel` also cancels the placement of a new widget. */
  onClose: (result: 'ok' | 'cancel') => void;
}
