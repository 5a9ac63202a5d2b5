import {
  describeStatus,
  getStatusAppearance,
  hasEnded,
  Lamp,
  usePerson,
  useStatusClock,
  type Person,
} from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { Icon } from '@shared/components/Icon';
import { PillButton } from '@shared/components/PillButton';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

interface PersonCardProps {
  followId: string;
  isSelected: boolean;
  onPress: () => void;
  onPressIn: () => void;
  onPressOut: () => void;
  onRemove: () => void;
}

export function PersonCard(props: PersonCardProps): ReactElement | null {
  const person = usePerson(props.followId);
  return person ? <CardContent {...props} person={person} /> : null;
}

function CardContent(props: PersonCardProps & { person: Person }): ReactElement {
  const { person, isSelected, onPress, onPressIn, onPressOut, onRemove } = props;
  const { t } = useTranslation();
  const { label, timing, sentence } = describeStatus(person, useStatusClock(person), t);
  const isEnded = hasEnded(person.status);
  const cardClass = clsx(
    'rounded-card border-2 bg-card',
    isSelected ? 'border-brand' : 'border-transparent',
  );

  const personButton = (
    <Pressable
      testID="person-row"
      role="button"
      aria-label={sentence}
      accessibilityActions={[{ name: 'remove', label: t('actions.remove') }]}
      onAccessibilityAction={onRemove}
      onPress={onPress}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      className={clsx(
        'flex-row items-center gap-4 py-[14px] pl-3 pr-2',
        isEnded ? 'min-w-[200px] flex-1 active:opacity-75' : [cardClass, 'active:bg-raised'],
      )}
    >
      <Lamp status={person.status} isConfirmed={person.isConfirmed} size={52} />
      <View className="flex-1">
        <AppText variant="name" color={isEnded ? 'offline' : 'text'}>
          {person.displayName}
        </AppText>
        <AppText variant="caption" color="quiet">
          <AppText
            variant={isEnded ? 'caption' : 'captionStrong'}
            color={getStatusAppearance(person).color}
          >
            {label}
          </AppText>
          {timing && ` · ${timing}`}
        </AppText>
      </View>
      {!isEnded && <Icon name="chevron-right" color="quiet" />}
    </Pressable>
  );
  if (!isEnded) return personButton;

  return (
    <View className={clsx(cardClass, 'flex-row flex-wrap items-center justify-end')}>
      {personButton}
      <PillButton
        variant="secondary"
        size="compact"
        label={t('actions.remove')}
        accessibilityLabel={t('remove.label', { name: person.displayName })}
        onPress={onRemove}
        className="my-3 mr-3"
      />
    </View>
  );
}
