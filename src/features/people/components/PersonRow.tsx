import { memo, useEffect, type ReactElement } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useRowSwipe } from '../hooks/useRowSwipe';
import type { SetInteraction } from '../store/rowOrder';
import { PersonCard } from './PersonCard';
import { SwipeAction } from './SwipeAction';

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
  const { isSwiped, gesture, translationStyle, handleActionLayout, closeRow } = useRowSwipe();

  useEffect(() => {
    if (!isSwiped) return undefined;
    setInteraction(`swipe:${followId}`, true);
    return () => setInteraction(`swipe:${followId}`, false);
  }, [followId, isSwiped, setInteraction]);

  // A row that unmounts during a press gets no onPressOut.
  useEffect(() => () => setInteraction(`press:${followId}`, false), [followId, setInteraction]);

  function handlePress(): void {
    if (isSwiped) closeRow();
    else onSelect(followId);
  }

  function requestRemoval(): void {
    closeRow();
    onRemove(followId);
  }

  return (
    <>
      {isSwiped && <SwipeAction onLayout={handleActionLayout} onRemove={requestRemoval} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={translationStyle}>
          <PersonCard
            followId={followId}
            isSelected={isSelected}
            onPress={handlePress}
            onPressIn={() => setInteraction(`press:${followId}`, true)}
            onPressOut={() => setInteraction(`press:${followId}`, false)}
            onRemove={requestRemoval}
          />
        </Animated.View>
      </GestureDetector>
    </>
  );
});
