import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A shorter horizontal movement belongs to a press or a scroll. */
const ACTIVATION_DISTANCE = 10;

/** The action is mounted when a swipe starts. This width applies until its first layout. */
const ESTIMATED_ACTION_WIDTH = 110;

/** A release is judged by where its velocity would carry the row in this time. */
const PROJECTION_SECONDS = 0.05;

const SETTLE_TIMING = { duration: 180 };

export interface RowSwipe {
  /** True from the start of a swipe until the row has closed again. */
  isSwiped: boolean;
  gesture: PanGesture;
  translationStyle: AnimatedStyle<ViewStyle>;
  handleActionLayout(event: LayoutChangeEvent): void;
  closeRow(): void;
}

/**
 * Slides a row to the left to reveal one action. Gesture Handler's Swipeable does the same with
 * six animated views and two gestures per row, which delays drawing a full list.
 */
export function useRowSwipe(): RowSwipe {
  const [isSwiped, setIsSwiped] = useState(false);
  const revealedWidth = useSharedValue(0);
  const actionWidth = useSharedValue(ESTIMATED_ACTION_WIDTH);

  function closeRow(): void {
    'worklet';
    revealedWidth.set(
      withTiming(0, SETTLE_TIMING, isFinished => {
        if (isFinished) scheduleOnRN(setIsSwiped, false);
      }),
    );
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiped, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      revealedWidth.set(clamp(revealedWidth.get() - changeX, 0, actionWidth.get()));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const projectedWidth = revealedWidth.get() - velocityX * PROJECTION_SECONDS;
      if (canceled || projectedWidth < actionWidth.get() / 2) closeRow();
      else revealedWidth.set(withTiming(actionWidth.get(), SETTLE_TIMING));
    },
  });

  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -revealedWidth.get() }],
  }));

  return {
    isSwiped,
    gesture,
    translationStyle,
    handleActionLayout: event => actionWidth.set(event.nativeEvent.layout.width),
    closeRow,
  };
}
