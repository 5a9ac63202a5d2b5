import { isOnCall, type Person } from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { Banner } from '@shared/components/Banner';
import { PillButton } from '@shared/components/PillButton';
import { useAppDependencies } from '@shared/state/appDependencies';
import { formatClockTime } from '@shared/time/formatTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAlertService } from '../hooks/useAlertService';

/** Offers "Tell me when this call ends", or shows the active wait with a way to cancel it. */
export function CallEndControl({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAppDependencies().device;
  const { waits, permission } = useAlertService();
  const expiresAtMs = useStore(waits.state, expiryTimes => expiryTimes[person.followId]);

  async function startWait(): Promise<void> {
    if (await permission.requestPermission()) waits.startWait(person.followId);
  }

  if (expiresAtMs !== undefined) {
    const message = t('callEnd.waiting', { time: formatClockTime(expiresAtMs) });
    return (
      <>
        <Banner tone="info" icon="notifications-active" message={message}>
          {system.platform === 'ios' && (
            <AppText variant="caption" color="quiet">
              {t('callEnd.iosDelay')}
            </AppText>
          )}
        </Banner>
        <PillButton
          variant="secondary"
          icon="notifications-off"
          label={t('callEnd.cancel')}
          onPress={() => waits.cancelWait(person.followId)}
        />
      </>
    );
  }
  if (!isOnCall(person.status)) return null;

  return (
    <PillButton
      icon="notifications-active"
      label={t('callEnd.start')}
      onPress={() => void startWait()}
    />
  );
}
