import type { WidgetConfig } from '@shared/device/glanceDocument';
import type { KeyValueStorage } from '@shared/device/storage';
import { createRecordCollection, type RecordCollection } from '@shared/storage/records';
import { z } from 'zod';

const widgetConfigSchema = z.object({
  widgetId: z.string(),
  size: z.enum(['small', 'medium', 'large']),
  followIds: z.array(z.string()),
});

/** Keyed by widgetId. */
export type WidgetConfigs = RecordCollection<WidgetConfig>;

export function createWidgetConfigs(storage: KeyValueStorage): WidgetConfigs {
  return createRecordCollection(storage, 'widget', widgetConfigSchema);
}
