import { AppText } from '@shared/components/AppText';
import { Icon } from '@shared/components/Icon';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SetInteraction } from '../hooks/useStableOrder';
import { PersonCard } from './PersonCard';

export interface PersonRowProps {
  followId: string;
  isSelected: boolean;
  onSelect: (followId: string) => void;
  onRemove: (followId: string) => void;
  setInteraction: SetInteraction;
}

/** A PersonCard that can be swiped to reveal Remove. */
export const PersonRow = memo(function PersonRow(props: PersonRowProps): ReactElement {
  const { followId, isSelected, onSelect, onRemove, setInteraction } = props;
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const handleSwipeStart = useCallback(() => setIsSwiped(true), []);
  const handleSwipeClose = useCallback(() => setIsSwiped(false), []);

  useEffect(() => {
    setInteraction(`swipe:${followId}`, isSwiped);
    return () => {
      setInteraction(`swipe:${followId}`, false);
      setInteraction(`press:${followId}`, false);
    };
  }, [followId, isSwiped, setInteraction]);

  const requestRemoval = useCallback(() => {
    swipeable.current?.close();
    onRemove(followId);
  }, [followId, onRemove]);

  const renderRemoveAction = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={t('actions.remove')}
        aria-hidden={!isSwiped}
        disabled={!isSwiped}
        onPress={requestRemoval}
        className="my-1 ml-3 mr-1 items-center justify-center gap-1 rounded-card bg-raised px-5 active:opacity-75"
      >
        <Icon name="delete" color="video" />
        <AppText variant="captionStrong" color="video">
          {t('actions.remove')}
        </AppText>
      </Pressable>
    ),
    [isSwiped, requestRemoval, t],
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleSwipeClose}
    >
      <PersonCard
        followId={followId}
        isSelected={isSelected}
        onPress={() => {
          if (!isSwiped) onSelect(followId);
        }}
        onPressedChange={isPressed => setInteraction(`press:${followId}`, isPressed)}
        onRemove={requestRemoval}
      />
    </Swipeable>
  );
});
