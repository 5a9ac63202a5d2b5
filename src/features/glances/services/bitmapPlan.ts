import { HEARTBEAT_INTERVAL_MS } from '@doorlight/protocol';
import type { GlanceDocument, GlancePerson, WidgetConfig } from '@shared/device/glanceDocument';
import { formatClockTime } from '@shared/time/formatTime';
import { createFrame, fillTemplate, listSnapshots, type GlanceFrame } from './glanceFrame';
import { FREE_LIT_DURATION_MS } from './glanceLimits';

/** AlarmManager may deliver an inexact alarm late by 75% of its delay. */
const INEXACT_ALARM_DELAY_FACTOR = 1.75;

/**
 * Heartbeats stagger the deadlines of different people, and Android rations alarms. A redraw
 * therefore also applies the deadlines that follow it within this interval.
 */
const DEADLINE_LOOKAHEAD_MS = HEARTBEAT_INTERVAL_MS;

export interface BitmapTiming {
  nowMs: number;
  hasExactAlarms: boolean;
}

/** The content of an Android widget, which is a bitmap and changes only when it is redrawn. */
export interface BitmapPlan {
  frame: GlanceFrame;
  /** For example "14:02 · < 5 min ago" or "Updated 13:48". It is true until `redrawAtMs`. */
  caption: string;
  /** Null if the content never expires. */
  redrawAtMs: number | null;
}

export function planBitmap(
  document: GlanceDocument,
  { widgetId, size }: Pick<WidgetConfig, 'widgetId' | 'size'>,
  { nowMs, hasExactAlarms }: BitmapTiming,
): BitmapPlan {
  /** Returns the time for which to set an alarm that must be delivered by `deadlineMs`. */
  function getAlarmTime(receivedAtMs: number, deadlineMs: number): number {
    if (hasExactAlarms) return deadlineMs;
    return receivedAtMs + Math.floor((deadlineMs - receivedAtMs) / INEXACT_ALARM_DELAY_FACTOR);
  }

  function applyAlarmTimes(person: GlancePerson): GlancePerson {
    const { snapshot } = person;
    if (!snapshot) return person;
    const unlitAtMs = getAlarmTime(snapshot.receivedAtMs, snapshot.unlitAtMs);
    const staleAtMs = getAlarmTime(snapshot.receivedAtMs, snapshot.staleAtMs);
    return { ...person, snapshot: { ...snapshot, unlitAtMs, staleAtMs } };
  }

  const { labels, capacities, widgetConfigs } = document;
  const followIds = widgetConfigs.find(config => config.widgetId === widgetId)?.followIds ?? [];
  const frameTimeMs = nowMs + DEADLINE_LOOKAHEAD_MS;
  const frame = createFrame(
    { ...document, people: document.people.map(applyAlarmTimes) },
    { followIds, capacity: capacities[size] },
    frameTimeMs,
  );
  if (!frame.age) return { frame, caption: '', redrawAtMs: null };

  const { receivedAtMs, isStale } = frame.age;
  const recentUntilMs = getAlarmTime(receivedAtMs, receivedAtMs + FREE_LIT_DURATION_MS);
  const deadlinesMs = listSnapshots(frame.items.map(item => item.person))
    .flatMap(snapshot => [snapshot.unlitAtMs, snapshot.staleAtMs])
    .concat(recentUntilMs)
    .filter(deadlineMs => deadlineMs > frameTimeMs);

  const clockTime = formatClockTime(receivedAtMs);
  const ageLabel = frameTimeMs < recentUntilMs ? labels.underFreeLitDuration : labels.underStaleAge;
  return {
    frame,
    caption: isStale ? fillTemplate(labels.updated, clockTime) : `${clockTime} · ${ageLabel}`,
    redrawAtMs: deadlinesMs.length > 0 ? Math.min(...deadlinesMs) : null,
  };
}
