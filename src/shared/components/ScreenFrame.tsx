import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinearFill } from './GradientFill';

/** Draws the canvas, and keeps its children clear of the system bars and the keyboard. */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-canvas">
      <LinearFill from="deep" to="canvas" direction="vertical" />
      {/* Android draws edge to edge, so it does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="flex-1"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
