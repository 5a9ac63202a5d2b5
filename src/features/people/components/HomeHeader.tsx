import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import type { ScreenProps } from '@shared/navigation/routes';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The wordmark is a logo: it grows only as far as it fits beside the buttons. */
const WORDMARK_MAX_FONT_SCALE = 1.3;

export const HomeHeader = memo(function HomeHeader(props: { hasPeople: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();

  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-end py-2 pl-5 pr-2">
      <Icon name="sensor-door" size={26} color="brand" />
      <AppText
        headingLevel={1}
        variant="title"
        color="brand"
        maxFontSizeMultiplier={WORDMARK_MAX_FONT_SCALE}
        className="ml-2 grow"
      >
        {t('appName')}
      </AppText>
      <View className="flex-row">
        {props.hasPeople && (
          <IconButton
            icon="signpost"
            label={t('doorSign.title')}
            onPress={() => navigation.navigate('DoorSignSetup')}
          />
        )}
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
});
