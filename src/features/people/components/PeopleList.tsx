import { MAX_FOLLOWS_PER_DEVICE } from '@doorlight/protocol';
import { useIsAtFollowLimit } from '@features/follows';
import { ConnectionBanner, usePresenceService } from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { Banner } from '@shared/components/Banner';
import { IconButton } from '@shared/components/IconButton';
import { useAppDependencies } from '@shared/state/appDependencies';
import { usePalette } from '@shared/theme/usePalette';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { summarizePeople } from '../services/summary';
import { createRowOrder } from '../store/rowOrder';
import { AddPersonButton } from './AddPersonButton';
import { PersonRows, type PersonRowsProps } from './PersonRows';

function Headline(): ReactElement {
  const { t } = useTranslation();
  const summary = useStore(usePresenceService().people, ({ people }) => summarizePeople(people, t));
  return (
    <AppText headingLevel={2} variant="headline" className="flex-1">
      {summary}
    </AppText>
  );
}

function LimitBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsAtFollowLimit()) return null;
  return (
    <Banner tone="info" icon="info" message={t('home.limit', { max: MAX_FOLLOWS_PER_DEVICE })} />
  );
}

interface PeopleListProps extends Omit<PersonRowsProps, 'order'> {
  onAdd: () => void;
}

/** Subscribes to no store itself, so a status change renders only the parts that show it. */
export function PeopleList({ onAdd, ...rowsProps }: PeopleListProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { clock } = useAppDependencies();
  const presence = usePresenceService();
  const [order] = useState(() => createRowOrder(presence.people, clock));
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { setInteraction } = order;

  useEffect(() => order.startUpdates(), [order]);

  async function refreshStatuses(): Promise<void> {
    setIsRefreshing(true);
    await presence.fetchStatuses();
    setIsRefreshing(false);
  }

  return (
    <>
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
        {/* The banner replaces the headline, so that it does not push the rows down. */}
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
        <LimitBanner />
        <PersonRows order={order} {...rowsProps} />
      </ScrollView>
      <AddPersonButton onPress={onAdd} />
    </>
  );
}
