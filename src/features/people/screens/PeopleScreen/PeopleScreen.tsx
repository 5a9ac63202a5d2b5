import { usePerson, usePresenceService } from '@features/presence';
import { ScreenFrame } from '@shared/components/ScreenFrame';
import type { ScreenProps } from '@shared/navigation/routes';
import { clsx } from 'clsx';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyHome } from '../../components/EmptyHome';
import { HomeHeader } from '../../components/HomeHeader';
import { PeopleList } from '../../components/PeopleList';
import { PersonDetail } from '../../components/PersonDetail';
import { RemovePersonDialog } from '../../components/RemovePersonDialog';
import { useHardwareBack } from '../../hooks/useHardwareBack';

/** Fits two phone-sized panes, and includes the smallest iPad in portrait. */
const SPLIT_LAYOUT_MIN_WIDTH = 720;

type PeopleScreenProps = ScreenProps<'Home' | 'PersonDetail'>;

/** Returns the first followId, and keeps returning it when the list reorders. */
function useDefaultFollowId(): string | undefined {
  const [storedId, setStoredId] = useState<string>();
  const followId = useStore(usePresenceService().people, ({ people }) =>
    people.some(person => person.followId === storedId) ? storedId : people[0]?.followId,
  );
  if (followId !== storedId) setStoredId(followId);
  return followId;
}

function PeoplePanes({ navigation, route }: PeopleScreenProps): ReactElement {
  const isSplit = useWindowDimensions().width >= SPLIT_LAYOUT_MIN_WIDTH;
  const isHomeRoute = route.name === 'Home';
  const [removalFollowId, setRemovalFollowId] = useState<string>();

  const defaultFollowId = useDefaultFollowId();
  const hasPeople = defaultFollowId !== undefined;
  const defaultPerson = usePerson(isSplit ? defaultFollowId : undefined);
  const selectedPerson = usePerson(route.params?.followId);
  const detailPerson = selectedPerson ?? defaultPerson;
  const removalPerson = usePerson(removalFollowId);
  const isDetailOnly = !isSplit && detailPerson !== undefined;

  const selectPerson = useCallback(
    (followId: string) => {
      if (isSplit) navigation.setParams({ followId });
      else navigation.navigate('PersonDetail', { followId });
    },
    [isSplit, navigation],
  );

  const closeDetail = useCallback(() => {
    if (isHomeRoute) navigation.setParams({ followId: undefined });
    else navigation.goBack();
  }, [isHomeRoute, navigation]);

  const wasPersonRemoved = !isHomeRoute && !selectedPerson;
  useEffect(() => {
    if (wasPersonRemoved) closeDetail();
  }, [wasPersonRemoved, closeDetail]);

  useHardwareBack(isHomeRoute && isDetailOnly ? closeDetail : undefined);

  const openScan = (): void => navigation.navigate('Scan');

  return (
    <View className="flex-1 flex-row">
      {(isHomeRoute || isSplit) && (
        <View className={clsx('flex-1', isDetailOnly && 'hidden', detailPerson && 'max-w-[440px]')}>
          <HomeHeader hasPeople={hasPeople} />
          {hasPeople ? (
            <PeopleList
              selectedFollowId={detailPerson?.followId}
              onSelect={selectPerson}
              onRemove={setRemovalFollowId}
              onAdd={openScan}
            />
          ) : (
            <EmptyHome onAdd={openScan} />
          )}
        </View>
      )}
      {detailPerson && (
        <PersonDetail
          key={detailPerson.followId}
          person={detailPerson}
          onBack={isSplit ? undefined : closeDetail}
          onRenameStart={() => navigation.setParams({ followId: detailPerson.followId })}
          onPairAgain={openScan}
          onRemove={() => setRemovalFollowId(detailPerson.followId)}
        />
      )}
      {removalPerson && (
        <RemovePersonDialog person={removalPerson} onClose={() => setRemovalFollowId(undefined)} />
      )}
    </View>
  );
}

/**
 * Serves both Home and Person detail: a narrow window shows one pane and a wide window shows both.
 * A rotation therefore changes no route and unmounts nothing that holds the user's input.
 */
export function PeopleScreen(props: PeopleScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <PeoplePanes {...props} />
    </ScreenFrame>
  );
}
