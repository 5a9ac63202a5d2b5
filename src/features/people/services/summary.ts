import { hasEnded, isOnCall, type Person } from '@features/presence';
import type { TFunction } from 'i18next';

/** Returns Home's headline. It counts confirmed statuses only. */
export function summarizePeople(people: Person[], t: TFunction): string {
  const sharingPeople = people.filter(person => !hasEnded(person.status));
  const confirmedPeople = sharingPeople.filter(person => person.isConfirmed);
  const onCallCount = confirmedPeople.filter(person => isOnCall(person.status)).length;
  const freeCount = confirmedPeople.filter(person => person.status === 'free').length;

  if (sharingPeople.length === 0) return t('home.summary.nobodySharing');
  if (onCallCount > 0) return t('home.summary.onCall', { total: onCallCount });
  if (freeCount > 0) return t('home.summary.free', { total: freeCount });
  if (confirmedPeople.length === sharingPeople.length) return t('home.summary.allOffline');
  return t('connection.connecting');
}
