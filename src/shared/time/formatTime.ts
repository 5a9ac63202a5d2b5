import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import type { TFunction } from 'i18next';

/** For example "just now", "12 min", "1 h 5 min" or "3 d". */
export function formatDuration(durationMs: number, t: TFunction): string {
  const totalMinutes = millisecondsToMinutes(durationMs);
  if (totalMinutes < 1) return t('time.justNow');
  if (totalMinutes < minutesInHour) return t('time.minutes', { minutes: totalMinutes });
  if (totalMinutes >= minutesInDay) {
    return t('time.days', { days: Math.floor(totalMinutes / minutesInDay) });
  }

  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
}

/** For example "just now" or "6 min ago". */
export function formatAge(ageMs: number, t: TFunction): string {
  const duration = formatDuration(ageMs, t);
  return millisecondsToMinutes(ageMs) < 1 ? duration : t('time.ago', { duration });
}

export function formatClockTime(timeMs: number): string {
  return lightFormat(timeMs, 'HH:mm');
}

/** For example "14:02", "yesterday 14:02" or "3 d ago". */
export function formatPastTime(timeMs: number, nowMs: number, t: TFunction): string {
  const days = differenceInCalendarDays(nowMs, timeMs);
  if (days < 1) return formatClockTime(timeMs);
  if (days === 1) return t('time.yesterday', { time: formatClockTime(timeMs) });
  return t('time.ago', { duration: t('time.days', { days }) });
}
