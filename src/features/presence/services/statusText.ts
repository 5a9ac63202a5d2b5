import { formatAge, formatDuration, formatPastTime } from '@shared/time/formatTime';
import { millisecondsInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { Person } from '../store/person';

interface StatusTiming {
  /** For example "12 min", "last seen 14:02" or "updated 6 min ago". */
  timing?: string;
  /** For example "Since 14:20". Only for a lit status that began less than a day ago. */
  startTime?: string;
}

export interface StatusText extends StatusTiming {
  /** For example "On video call". */
  label: string;
  /** The name, label and timing as one sentence for a screen reader. */
  sentence: string;
}

function describeTiming(person: Person, nowMs: number, t: TFunction): StatusTiming {
  const { status, sinceMs, updatedAtMs } = person;
  if (updatedAtMs !== null) {
    return { timing: t('timing.updated', { age: formatAge(nowMs - updatedAtMs, t) }) };
  }
  if (sinceMs === null) return {};

  const time = formatPastTime(sinceMs, nowMs, t);
  if (status === 'offline') return { timing: t('timing.lastSeen', { time }) };
  return {
    timing: formatDuration(nowMs - sinceMs, t),
    startTime: nowMs - sinceMs < millisecondsInDay ? t('timing.since', { time }) : undefined,
  };
}

export function describeStatus(person: Person, nowMs: number, t: TFunction): StatusText {
  const label = t(`status.${person.status}`);
  const { timing, startTime } = describeTiming(person, nowMs, t);
  // A screen reader cannot convey an unlit lamp, so the sentence says that it is unconfirmed.
  const spokenLabel = person.updatedAtMs === null ? label : t('status.lastKnown', { label });
  const sentence = [person.displayName, spokenLabel, timing].filter(Boolean).join(', ');
  return { label, timing, startTime, sentence };
}
