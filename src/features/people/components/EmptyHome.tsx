import { ConnectionBanner, Lamp } from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { PillButton } from '@shared/components/PillButton';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

export function EmptyHome({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow items-center" alwaysBounceVertical={false}>
      <View className="w-full max-w-[440px] grow px-5 pb-5">
        <ConnectionBanner hasPeople={false} />
        <View className="grow items-center justify-center gap-4 py-8">
          <View aria-hidden className="mb-5 flex-row items-center gap-4">
            <Lamp status="video" isConfirmed size={56} />
            <Lamp status="free" isConfirmed size={84} />
            <Lamp status="audio" isConfirmed size={56} />
          </View>
          <AppText headingLevel={2} variant="display" className="text-center">
            {t('home.emptyTitle')}
          </AppText>
          <AppText color="quiet" className="text-center">
            {t('home.emptyMessage')}
          </AppText>
        </View>
        <PillButton icon="qr-code-scanner" label={t('home.addPerson')} onPress={onAdd} />
      </View>
    </ScrollView>
  );
}
