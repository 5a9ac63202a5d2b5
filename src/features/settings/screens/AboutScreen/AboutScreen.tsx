import { AppText } from '@shared/components/AppText';
import { Notice } from '@shared/components/Notice';
import { InfoRow } from '@shared/components/OptionRow';
import { SectionHeading } from '@shared/components/SectionHeading';
import { StackScreen } from '@shared/components/StackScreen';
import { useAppDependencies } from '@shared/state/appDependencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const PRIVACY_TOPICS = [
  { topic: 'names', icon: 'phonelink-lock' },
  { topic: 'signal', icon: 'lightbulb' },
  { topic: 'tracking', icon: 'visibility-off' },
  { topic: 'relay', icon: 'dns' },
  { topic: 'camera', icon: 'qr-code-scanner' },
  { topic: 'crashes', icon: 'bug-report' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { device, relay } = useAppDependencies();

  return (
    <StackScreen title={t('about.title')}>
      <Notice icon="sensor-door" title={t('appName')} message={t('about.summary')}>
        <AppText selectable variant="caption" color="quiet" className="text-center">
          {t('about.build', { version: device.system.appVersion, relayUrl: relay.baseUrl })}
        </AppText>
      </Notice>
      <SectionHeading>{t('about.privacyStatement')}</SectionHeading>
      {PRIVACY_TOPICS.map(({ topic, icon }) => (
        <InfoRow
          key={topic}
          icon={icon}
          label={t(`about.${topic}.title`)}
          description={t(`about.${topic}.text`)}
        />
      ))}
    </StackScreen>
  );
}
