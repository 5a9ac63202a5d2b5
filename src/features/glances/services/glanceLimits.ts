import type { WidgetSize } from '@shared/device/glanceDocument';
import { millisecondsInMinute } from 'date-fns/constants';

/** A wrong "free" causes an interruption, so it goes unlit sooner than any other status. */
export const FREE_LIT_DURATION_MS = 5 * millisecondsInMinute;

/** At this age nothing is lit, and the age is replaced by the clock time of the update. */
export const STALE_AGE_MS = 30 * millisecondsInMinute;

export const CAPACITY_BY_SIZE: Record<WidgetSize, number> = { small: 1, medium: 4, large: 8 };

/** Apple's surfaces skip their own request while every status is younger than this. */
export const MIN_FETCH_INTERVAL_MS = 10_000;

/** An Apple widget keeps its previous timeline while it waits, so the wait is short. */
export const FETCH_TIMEOUT_MS = 6_000;

/** The reload interval requested from WidgetKit, which lengthens it to fit its daily budget. */
export const RELOAD_INTERVAL_MS = 15 * millisecondsInMinute;
