import { useMinuteClock } from '@shared/time/useMinuteClock';
import { useTranslation } from 'react-i18next';
import { describeStatus, type StatusText } from '../services/statusText';
import type { Person } from '../store/person';

/** Re-renders the caller once a minute, when the displayed age changes. */
export function useStatusText(person: Person): StatusText {
  const { t } = useTranslation();
  const nowMs = useMinuteClock(person.updatedAtMs ?? person.sinceMs ?? 0);
  return describeStatus(person, nowMs, t);
}
