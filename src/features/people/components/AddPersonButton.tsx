import { useIsAtFollowLimit } from '@features/follows';
import { LinearFill } from '@shared/components/GradientFill';
import { Icon } from '@shared/components/Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

export function AddPersonButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsAtFollowLimit();
  return (
    <Pressable
      role="button"
      aria-label={t('home.addPerson')}
      disabled={isDisabled}
      onPress={onPress}
      className="absolute bottom-6 right-5 h-15 w-15 items-center justify-center overflow-hidden rounded-full bg-raised active:opacity-75"
    >
      {!isDisabled && <LinearFill from="brand" to="brand-deep" direction="diagonal" />}
      <Icon name="add" size={30} color={isDisabled ? 'offline' : 'on-brand'} />
    </Pressable>
  );
}
