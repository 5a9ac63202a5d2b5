import { AppText } from '@shared/components/AppText';
import { Icon } from '@shared/components/Icon';
import { usePalette } from '@shared/theme/usePalette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Longer than a passer-by's tap or a knock on the screen. */
const HOLD_DURATION_MS = 1_500;

export function HoldToLeaveButton({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const progress = useSharedValue(0);
  const progressWidth = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <Pressable
      role="button"
      aria-label={t('doorSign.holdToLeave')}
      // A screen reader's double tap is already deliberate.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onLeave}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onLeave}
      onPressIn={() =>
        progress.set(withTiming(1, { duration: HOLD_DURATION_MS, easing: Easing.linear }))
      }
      onPressOut={() => progress.set(withTiming(0))}
      className="mx-5 mb-2 min-h-12 flex-row items-center self-center overflow-hidden rounded-full"
    >
      <Animated.View
        style={[
          { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.raised },
          progressWidth,
        ]}
      />
      <View className="shrink flex-row items-center gap-2 px-5">
        <Icon name="lock" size={16} color="offline" />
        <AppText variant="caption" color="offline" className="shrink">
          {t('doorSign.holdToLeave')}
        </AppText>
      </View>
    </Pressable>
  );
}
