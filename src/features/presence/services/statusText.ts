import { formatAge, formatDuration, formatPastTime } from '@shared/time/formatTime';
import { millisecondsInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { Person } from '../store/person';
import { getStatusAppearance } from './statusAppearance';

export interface StatusText {
  /** For example "On video call". */
  label: string;
  /** For example "12 min", "last seen 14:02" or "updated 6 min ago". */
  timing: string | undefined;
  /** The name, label and timing as one sentence for a screen reader. */
  sentence: string;
}

function describeTiming(person: Person, nowMs: number, t: TFunction): string | undefined {
  const { status, sinceMs, updatedAtMs } = person;
  if (updatedAtMs !== null) return t('timing.updated', { age: formatAge(nowMs - updatedAtMs, t) });
  if (sinceMs === null) return undefined;
  if (status !== 'offline') return formatDuration(nowMs - sinceMs, t);
  return t('timing.lastSeen', { time: formatPastTime(sinceMs, nowMs, t) });
}

export function describeStatus(person: Person, nowMs: number, t: TFunction): StatusText {
  const label = t(`status.${person.status}`);
  const timing = describeTiming(person, nowMs, t);
  // A screen reader cannot convey an unlit lamp, so the sentence says that it is unconfirmed.
  const spokenLabel = person.updatedAtMs === null ? label : t('status.lastKnown', { label });
  const sentence = [person.displayName, spokenLabel, timing].filter(Boolean).join(', ');
  return { label, timing, sentence };
}

/** For example "Since 14:20". Only for a lit status that began less than a day ago. */
export function describeStartTime(person: Person, nowMs: number, t: TFunction): string | undefined {
  const { sinceMs } = person;
  const isLit = getStatusAppearance(person).variant === 'lit';
  if (!isLit || sinceMs === null || nowMs - sinceMs >= millisecondsInDay) return undefined;
  return t('timing.since', { time: formatPastTime(sinceMs, nowMs, t) });
}
