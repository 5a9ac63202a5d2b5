import type { Follow } from '@features/follows';
import type { KnownStatus } from '@features/presence';
import { formatPersonUrl } from '@shared/navigation/appUrls';
import type { AppDependencies } from '@shared/state/appDependencies';
import { formatPastTime } from '@shared/time/formatTime';
import type { TFunction } from 'i18next';

/** Each person has one notification, whose id is the followId. */
export interface PersonNotifications {
  showStatus(follow: Follow, known: KnownStatus, hasSound: boolean): Promise<void>;
  /** Tells a user who waits for a call to end that no status will arrive. */
  showSharingEnded(follow: Follow): Promise<void>;
  withdrawNotification(followId: string): Promise<void>;
}

export function createPersonNotifications(
  { device, clock }: AppDependencies,
  t: TFunction,
): PersonNotifications {
  function showNotification(
    follow: Follow,
    content: { title: string; body: string; hasSound: boolean },
  ): Promise<void> {
    return device.notifications.showNotification({
      ...content,
      id: follow.id,
      url: formatPersonUrl(follow.id),
      channelName: t('alerts.channel'),
    });
  }

  return {
    showStatus(follow, { status, since, clockOffsetMs }, hasSound) {
      const time = formatPastTime(Date.parse(since) + clockOffsetMs, clock.getWallTime(), t);
      return showNotification(follow, {
        title: t(`alerts.titles.${status}`, { name: follow.displayName }),
        body: t('timing.since', { time }),
        hasSound,
      });
    },
    showSharingEnded: follow =>
      showNotification(follow, {
        title: t('alerts.titles.sharingEnded', { name: follow.displayName }),
        body: t('alerts.sharingEndedBody'),
        hasSound: true,
      }),
    withdrawNotification: followId => device.notifications.cancelNotification(followId),
  };
}
