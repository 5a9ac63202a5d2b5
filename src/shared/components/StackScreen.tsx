import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from './ScreenFrame';
import { ScrollPane, type ScrollPaneProps } from './ScrollPane';

/** The layout of a screen that was pushed onto the stack. */
export function StackScreen(paneProps: Omit<ScrollPaneProps, 'onBack'>): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <ScrollPane {...paneProps} onBack={() => navigation.goBack()} />
    </ScreenFrame>
  );
}
