import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { IconName } from '../theme/iconGlyphs';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ROW_CLASS = 'min-h-14 flex-row gap-3 rounded-card bg-card p-4';
const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface RowContentProps {
  icon: IconName;
  label: string;
  description?: string;
}

function RowContent({ icon, label, description }: RowContentProps): ReactElement {
  return (
    <>
      <Icon name={icon} size={22} color="brand" />
      <View className="flex-1">
        <AppText variant="bodyStrong">{label}</AppText>
        {description && (
          <AppText variant="caption" color="quiet">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

interface PressableRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  content: RowContentProps;
  children: ReactNode;
}

function PressableRow({ content, children, ...pressableProps }: PressableRowProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      aria-label={[content.label, content.description].filter(Boolean).join(', ')}
      className={clsx(ROW_CLASS, 'items-center active:opacity-75')}
    >
      <RowContent {...content} />
      {children}
    </Pressable>
  );
}

export function InfoRow(content: RowContentProps): ReactElement {
  return (
    // Focusable, so that a hardware keyboard can scroll a screen that has only text.
    <View accessible tabIndex={0} className={ROW_CLASS}>
      <RowContent {...content} />
    </View>
  );
}

interface LinkRowProps extends RowContentProps {
  onPress: () => void;
}

export function LinkRow({ onPress, ...content }: LinkRowProps): ReactElement {
  return (
    <PressableRow role="button" content={content} onPress={onPress}>
      <Icon name="chevron-right" color="quiet" />
    </PressableRow>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its touch target and its accessible name include the label. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const thumbShape = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette[isOn ? 'on-brand' : 'offline'],
  };

  return (
    <PressableRow
      role="switch"
      aria-checked={isOn}
      content={content}
      onPress={() => onChange(!isOn)}
    >
      <View className={clsx('w-13 rounded-full p-1', isOn ? 'bg-brand' : 'bg-raised')}>
        <Animated.View style={[thumbShape, thumbPosition]} />
      </View>
    </PressableRow>
  );
}
