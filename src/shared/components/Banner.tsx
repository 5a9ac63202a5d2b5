import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../theme/iconGlyphs';
import type { ColorToken } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const ICON_COLOR_BY_TONE = {
  info: 'brand',
  warning: 'audio',
  error: 'video',
} satisfies Record<string, ColorToken>;

interface BannerProps {
  tone: keyof typeof ICON_COLOR_BY_TONE;
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export function Banner({ tone, icon, message, children }: BannerProps): ReactElement {
  useAnnouncement(message);
  return (
    <View testID="banner" className="gap-3 rounded-card bg-card dark:bg-raised px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={22} color={ICON_COLOR_BY_TONE[tone]} />
        <AppText variant="caption" className="flex-1">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
