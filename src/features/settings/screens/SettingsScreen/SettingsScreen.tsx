import {
  EveryoneNotificationSwitch,
  PermissionHint,
  PersonNotificationSwitch,
} from '@features/alerts';
import { useFollows } from '@features/follows';
import { AppText } from '@shared/components/AppText';
import { LinkRow, SwitchRow } from '@shared/components/OptionRow';
import { SectionHeading } from '@shared/components/SectionHeading';
import { StackScreen } from '@shared/components/StackScreen';
import type { ScreenProps } from '@shared/navigation/routes';
import { usePreferences, usePreferencesStore } from '@shared/preferences/preferences';
import { useAppDependencies } from '@shared/state/appDependencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { push, system } = useAppDependencies().device;
  const preferencesStore = usePreferencesStore();
  const { diagnostics } = usePreferences();
  const activeFollows = useFollows().filter(follow => follow.state === 'active');

  return (
    <StackScreen title={t('settings.title')}>
      <SectionHeading>{t('settings.notifications')}</SectionHeading>
      <PermissionHint />
      <EveryoneNotificationSwitch />
      {activeFollows.map(({ id, displayName }) => (
        <PersonNotificationSwitch key={id} followId={id} icon="person" label={displayName} />
      ))}
      {!push && (
        <AppText variant="caption" color="quiet">
          {t('settings.backgroundDelay')}
        </AppText>
      )}

      <SectionHeading>{t('settings.display')}</SectionHeading>
      <LinkRow
        icon="signpost"
        label={t('doorSign.title')}
        onPress={() => navigation.navigate('DoorSignSetup')}
      />
      <LinkRow
        icon="widgets"
        label={t(`widgetGuide.title.${system.platform}`)}
        onPress={() => navigation.navigate('WidgetGuide')}
      />

      <SectionHeading>{t('settings.privacy')}</SectionHeading>
      <SwitchRow
        icon="bug-report"
        label={t('settings.crashReports')}
        description={t('settings.crashReportsDescription')}
        isOn={diagnostics}
        onChange={isOn => preferencesStore.setState({ diagnostics: isOn })}
      />
      <LinkRow icon="lock" label={t('about.title')} onPress={() => navigation.navigate('About')} />
    </StackScreen>
  );
}
