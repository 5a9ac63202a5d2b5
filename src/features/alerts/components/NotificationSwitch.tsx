import { useFollows, useFollowService } from '@features/follows';
import type { IconName } from '@shared/theme/iconGlyphs';
import { SwitchRow } from '@shared/components/OptionRow';
import { usePreferences, usePreferencesStore } from '@shared/preferences/preferences';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertService } from '../hooks/useAlertService';

/** A switch that turns on only if the notification permission is granted. */
function NotificationSwitch({
  onChange,
  ...rowProps
}: ComponentProps<typeof SwitchRow>): ReactElement {
  const { permission } = useAlertService();

  async function handleChange(isOn: boolean): Promise<void> {
    onChange(isOn && (await permission.requestPermission()));
  }

  return <SwitchRow {...rowProps} onChange={isOn => void handleChange(isOn)} />;
}

export function EveryoneNotificationSwitch(): ReactElement {
  const { t } = useTranslation();
  const preferencesStore = usePreferencesStore();
  return (
    <NotificationSwitch
      icon="notifications"
      label={t('alerts.everyone')}
      description={t('alerts.everyoneDescription')}
      isOn={usePreferences().notifyAll}
      onChange={notifyAll => preferencesStore.setState({ notifyAll })}
    />
  );
}

interface PersonNotificationSwitchProps {
  followId: string;
  icon: IconName;
  label: string;
}

export function PersonNotificationSwitch({
  followId,
  ...content
}: PersonNotificationSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { updateFollow } = useFollowService();
  const { notifyAll } = usePreferences();
  const isOn = useFollows().some(follow => follow.id === followId && follow.notify);
  return (
    <NotificationSwitch
      {...content}
      description={notifyAll && !isOn ? t('alerts.coveredByEveryone') : undefined}
      isOn={isOn}
      onChange={notify => updateFollow(followId, { notify })}
    />
  );
}
