import { ConnectionBanner, getStatusAppearance, usePeople } from '@features/presence';
import { ScreenFrame } from '@shared/components/ScreenFrame';
import type { ScreenProps } from '@shared/navigation/routes';
import { useAppDependencies } from '@shared/state/appDependencies';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StatusBar,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useStore } from 'zustand';
import { HoldToLeaveButton } from '../../components/HoldToLeaveButton';
import { SignTile } from '../../components/SignTile';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { computeSignLayout } from '../../services/signLayout';
import { useDoorSignStore } from '../../store/doorSignStore';

function ignoreBack(): void {}

export function DoorSignScreen({ navigation }: ScreenProps<'DoorSign'>): ReactElement {
  const { screen } = useAppDependencies().device;
  const doorSign = useDoorSignStore();
  const { followIds } = useStore(doorSign);
  const people = usePeople();
  const windowSize = useWindowDimensions();
  const [area, setArea] = useState<Pick<LayoutRectangle, 'width' | 'height'>>(windowSize);

  // Ordered by followIds, so that a person keeps their position when a status changes.
  const signPeople = followIds.flatMap(id => people.filter(person => person.followId === id));
  const layout = computeSignLayout(area.width, area.height, signPeople.length);
  const isEmpty = signPeople.length === 0;
  const isEveryoneOffline = signPeople.every(
    person => getStatusAppearance(person).variant === 'off',
  );

  const leaveSign = useCallback(() => {
    doorSign.setState({ isActive: false });
    navigation.popTo('Home');
  }, [doorSign, navigation]);

  useHardwareBack(ignoreBack);

  useEffect(() => {
    if (isEmpty) leaveSign();
  }, [isEmpty, leaveSign]);

  useEffect(() => {
    screen.setKeepAwake(true);
    return () => screen.setKeepAwake(false);
  }, [screen]);

  useEffect(() => {
    screen.setDimmed(isEveryoneOffline);
    return () => screen.setDimmed(false);
  }, [screen, isEveryoneOffline]);

  return (
    <ScreenFrame>
      <StatusBar hidden />
      <View className="w-full max-w-content self-center px-5 pt-3">
        <ConnectionBanner hasPeople />
      </View>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerClassName="grow flex-row flex-wrap content-stretch justify-center"
        onLayout={event => setArea(event.nativeEvent.layout)}
      >
        {signPeople.map(person => (
          <SignTile key={person.followId} person={person} {...layout} />
        ))}
      </ScrollView>
      <HoldToLeaveButton onLeave={leaveSign} />
    </ScreenFrame>
  );
}
