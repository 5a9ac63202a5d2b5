import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useToastService } from './toastService';

/** Clears the add button and the footer button of every screen. */
const BOTTOM_OFFSET = 96;

export function ToastOverlay(): ReactElement {
  const { toast } = useStore(useToastService().state);
  const insets = useSafeAreaInsets();

  return (
    <View
      role="complementary"
      className="pointer-events-none absolute inset-x-5 items-center"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      {toast && (
        <Animated.View
          entering={FadeInDown}
          exiting={FadeOut}
          style={{ width: '100%', maxWidth: 520 }}
        >
          <View
            testID="toast"
            className="flex-row items-center gap-3 rounded-card bg-text px-4 py-3"
          >
            <Icon name={toast.tone === 'success' ? 'check-circle' : 'error'} color="canvas" />
            <View className="shrink">
              <AppText variant="captionStrong" color="canvas">
                {toast.message}
              </AppText>
              {toast.detail && (
                <AppText variant="caption" color="canvas">
                  {toast.detail}
                </AppText>
              )}
            </View>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
