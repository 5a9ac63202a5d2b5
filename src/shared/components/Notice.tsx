import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../theme/iconGlyphs';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A centered explanation, with optional actions under it. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactElement {
  return (
    <View className="items-center gap-3 py-6">
      <View className="h-16 w-16 items-center justify-center rounded-card bg-raised">
        <Icon name={icon} size={32} color="brand" />
      </View>
      <AppText headingLevel={1} variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="quiet" className="text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
