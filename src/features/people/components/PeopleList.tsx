import { MAX_FOLLOWS_PER_DEVICE } from '@doorlight/protocol';
import { ConnectionBanner, usePresenceService } from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { Banner } from '@shared/components/Banner';
import { IconButton } from '@shared/components/IconButton';
import { usePalette } from '@shared/theme/usePalette';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStableOrder } from '../hooks/useStableOrder';
import { summarizePeople } from '../services/summary';
import { AddPersonButton } from './AddPersonButton';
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

function Headline(): ReactElement {
  const { t } = useTranslation();
  const summary = useStore(usePresenceService().people, ({ people }) => summarizePeople(people, t));
  return (
    <AppText headingLevel={2} variant="headline" className="flex-1">
      {summary}
    </AppText>
  );
}

interface PeopleListProps {
  followIds: string[];
  selectedFollowId: string | undefined;
  onSelect: (followId: string) => void;
  onRemove: (followId: string) => void;
  onAdd: () => void;
}

export function PeopleList(props: PeopleListProps): ReactElement {
  const { followIds, selectedFollowId, onSelect, onRemove, onAdd } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const presence = usePresenceService();
  const [orderedIds, setInteraction] = useStableOrder(followIds);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isAtLimit = followIds.length >= MAX_FOLLOWS_PER_DEVICE;

  async function refreshStatuses(): Promise<void> {
    setIsRefreshing(true);
    await presence.fetchStatuses();
    setIsRefreshing(false);
  }

  return (
    <View className="flex-1">
      <ScrollView
        testID="people-list"
        contentContainerClassName="gap-3 px-5 pb-[104px]"
        onTouchStart={() => setInteraction('touch', true)}
        onTouchEnd={event => setInteraction('touch', event.nativeEvent.touches.length > 0)}
        onTouchCancel={() => setInteraction('touch', false)}
        onScrollBeginDrag={() => setInteraction('scroll', true)}
        onScrollEndDrag={() => setInteraction('scroll', false)}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshStatuses()}
            tintColor={palette.brand}
            colors={[palette.brand]}
            progressBackgroundColor={palette.raised}
          />
        }
      >
        {/* The banner takes the headline's place, so that it does not push the rows down. */}
        <View className="min-h-12 justify-center">
          <ConnectionBanner hasPeople>
            <View className="-mr-3 flex-row items-center gap-1">
              <Headline />

              <IconButton
                icon="refresh"
                label={t('actions.refresh')}
                onPress={() => void refreshStatuses()}
              />
            </View>
          </ConnectionBanner>
        </View>
        {isAtLimit && (
          <Banner
            tone="info"
            icon="info"
            message={t('home.limit', { max: MAX_FOLLOWS_PER_DEVICE })}
          />
        )}
        {orderedIds.map((followId, index) => (
          <AnimatedRow
            key={followId}
            followId={followId}
            index={index}
            isSelected={followId === selectedFollowId}
            onSelect={onSelect}
            onRemove={onRemove}
            setInteraction={setInteraction}
          />
        ))}
      </ScrollView>
      <AddPersonButton isDisabled={isAtLimit} onPress={onAdd} />
    </View>
  );
}
