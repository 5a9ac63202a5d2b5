import { memo, type ReactElement } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { RowOrder } from '../store/rowOrder';
import { PersonRow, type PersonRowProps } from './PersonRow';

const REORDER_TRANSITION = LinearTransition.duration(280);

/** `index` is not drawn: a change of it re-renders this wrapper, which starts the transition. */
const AnimatedRow = memo(function AnimatedRow({
  index: _index,
  ...rowProps
}: PersonRowProps & { index: number }): ReactElement {
  return (
    <Animated.View layout={REORDER_TRANSITION}>
      <PersonRow {...rowProps} />
    </Animated.View>
  );
});

export interface PersonRowsProps extends Pick<PersonRowProps, 'onSelect' | 'onRemove'> {
  order: RowOrder;
  selectedFollowId: string | undefined;
}

export function PersonRows(props: PersonRowsProps): ReactElement[] {
  const { order, selectedFollowId, onSelect, onRemove } = props;
  return useStore(order.state).followIds.map((followId, index) => (
    <AnimatedRow
      key={followId}
      followId={followId}
      index={index}
      isSelected={followId === selectedFollowId}
      onSelect={onSelect}
      onRemove={onRemove}
      setInteraction={order.setInteraction}
    />
  ));
}
