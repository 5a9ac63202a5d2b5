import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScrollPaneProps {
  title?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** At the bottom of the pane, or after the content if that overflows. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A top bar over a scrolling column of readable width. */
export function ScrollPane({ title, onBack, footer, children }: ScrollPaneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <View className="min-h-16 flex-row items-center gap-1 py-2 pl-2 pr-5">
        {onBack && (
          <IconButton icon="arrow-back" color="brand" label={t('actions.back')} onPress={onBack} />
        )}
        {title && (
          <AppText headingLevel={1} variant="title" className="flex-1">
            {title}
          </AppText>
        )}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow items-center">
        <View className="w-full max-w-content grow gap-3 px-5 pb-5">
          {children}
          {footer && <View className="grow justify-end gap-3 pt-3">{footer}</View>}
        </View>
      </ScrollView>
    </View>
  );
}
