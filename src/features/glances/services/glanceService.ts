import type { KnownStatus } from '@features/presence';
import type { WidgetConfig } from '@shared/device/glanceDocument';
import type { WidgetEvent } from '@shared/device/glanceHost';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createSerialTask } from '@shared/state/createSerialTask';
import { createTimer } from '@shared/time/timer';
import { createInvalidatedSnapshots } from '../store/invalidatedSnapshots';
import { createWidgetConfigs } from '../store/widgetConfigs';
import { createGlanceDocument, type GlanceSources } from './createGlanceDocument';

/** Shorter than every lit duration, so a confirmed lamp is published again before it goes out. */
const RENEWAL_INTERVAL_MS = 120_000;

const RETRY_DELAY_MS = 5_000;

/** One publication covers an unlock or a new follow, and the statuses that arrive after it. */
const BATCH_DELAY_MS = 500;

export interface GlanceService {
  /** Publishes even if nothing has changed, in case an earlier redraw was lost. Never rejects. */
  publishDocument(): Promise<void>;
  getWidgetFollowIds(widgetId: string): string[];
  saveWidgetConfig(config: WidgetConfig): Promise<void>;
}

export function startGlanceService(
  dependencies: AppDependencies,
  sources: GlanceSources,
  refreshInBackground: () => Promise<void>,
): GlanceService {
  const { device, clock } = dependencies;
  const { follows, presence } = sources;
  const publishTimer = createTimer(clock);
  const batchTimer = createTimer(clock);
  const widgetConfigs = createWidgetConfigs(device.storage);
  const invalidatedSnapshots = createInvalidatedSnapshots(device.storage, () =>
    follows.getFollows().flatMap(follow => presence.getKnownStatus(follow) ?? []),
  );
  const documentSources = { ...sources, invalidatedSnapshots, widgetConfigs };

  const isFromFuture = (known: KnownStatus): boolean =>
    Date.parse(known.receivedAt) > clock.getWallTime();
  const hasConfirmedPerson = (): boolean =>
    presence.people.getState().people.some(person => person.isConfirmed);

  const publishDocument = createSerialTask(async () => {
    publishTimer.cancel();
    batchTimer.cancel();
    invalidatedSnapshots.invalidateSnapshots(isFromFuture);
    const document = createGlanceDocument(dependencies, documentSources);
    try {
      await device.glances.publishDocument(document);
      if (hasConfirmedPerson()) publishTimer.start(requestPublication, RENEWAL_INTERVAL_MS);
    } catch {
      // In the background, the next refresh is the retry.
      if (device.lifecycle.isForeground()) publishTimer.start(requestPublication, RETRY_DELAY_MS);
    }
  });

  function requestPublication(): void {
    void publishDocument();
  }

  function handleDataChange(): void {
    // A timer may never fire in the background.
    if (!device.lifecycle.isForeground()) requestPublication();
    else if (!batchTimer.isPending()) batchTimer.start(requestPublication, BATCH_DELAY_MS);
  }

  async function handleWidgetEvent(event: WidgetEvent): Promise<void> {
    if (event.type === 'delete') return widgetConfigs.delete(event.widgetId);
    if (event.type === 'clockChange') invalidatedSnapshots.invalidateSnapshots(() => true);
    // A widget may be showing its placeholder, so it is drawn before any request is awaited.
    await publishDocument();
    if (event.type !== 'redraw') await refreshInBackground();
  }

  // `people` does not change on a heartbeat.
  presence.people.subscribe(handleDataChange);
  presence.onStatusUpdate(() => {
    if (invalidatedSnapshots.invalidateSnapshots(known => known.isOutdated)) requestPublication();
  });
  follows.state.subscribe(handleDataChange);
  device.lifecycle.onForegroundChange(handleDataChange);
  device.glances.registerEventHandler?.(handleWidgetEvent);
  if (device.lifecycle.isForeground()) requestPublication();

  return {
    publishDocument,
    getWidgetFollowIds: widgetId => widgetConfigs.readAll()[widgetId]?.followIds ?? [],
    saveWidgetConfig(config) {
      widgetConfigs.write(config.widgetId, config);
      return publishDocument();
    },
  };
}
