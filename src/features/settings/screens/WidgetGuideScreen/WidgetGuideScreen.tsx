import { Lamp } from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { InfoRow } from '@shared/components/OptionRow';
import { SectionHeading } from '@shared/components/SectionHeading';
import { StackScreen } from '@shared/components/StackScreen';
import { useAppDependencies } from '@shared/state/appDependencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SURFACES_BY_PLATFORM = {
  ios: [
    { surface: 'iosHome', icon: 'widgets' },
    { surface: 'iosLock', icon: 'screen-lock-portrait' },
    { surface: 'watch', icon: 'watch' },
  ],
  android: [{ surface: 'androidHome', icon: 'widgets' }],
} as const;

function LampLegend({ isConfirmed, text }: { isConfirmed: boolean; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-4 rounded-card bg-card p-4">
      <Lamp status="free" isConfirmed={isConfirmed} size={40} />
      <AppText variant="caption" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export function WidgetGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useAppDependencies().device.system;

  return (
    <StackScreen title={t(`widgetGuide.title.${platform}`)}>
      <SectionHeading>{t('widgetGuide.adding')}</SectionHeading>
      {SURFACES_BY_PLATFORM[platform].map(({ surface, icon }) => (
        <InfoRow
          key={surface}
          icon={icon}
          label={t(`widgetGuide.${surface}.title`)}
          description={t(`widgetGuide.${surface}.text`)}
        />
      ))}
      <SectionHeading>{t('widgetGuide.reading')}</SectionHeading>
      <LampLegend isConfirmed text={t('widgetGuide.lit')} />
      <LampLegend isConfirmed={false} text={t('widgetGuide.unlit')} />
    </StackScreen>
  );
}
