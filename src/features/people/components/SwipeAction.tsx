import { AppText } from '@shared/components/AppText';
import { Icon } from '@shared/components/Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewProps } from 'react-native';

interface SwipeActionProps extends Pick<ViewProps, 'onLayout'> {
  onRemove: () => void;
}

/** The Remove button behind a swiped row. */
export function SwipeAction({ onLayout, onRemove }: SwipeActionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View onLayout={onLayout} className="absolute inset-y-0 right-0 py-1 pl-3 pr-1">
      <Pressable
        role="button"
        aria-label={t('actions.remove')}
        onPress={onRemove}
        className="grow items-center justify-center gap-1 rounded-card bg-raised px-5 active:opacity-75"
      >
        <Icon name="delete" color="video" />
        <AppText variant="captionStrong" color="video">
          {t('actions.remove')}
        </AppText>
      </Pressable>
    </View>
  );
}
