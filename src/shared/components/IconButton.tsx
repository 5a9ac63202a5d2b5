import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { IconName } from '../theme/iconGlyphs';
import type { ColorToken } from '../theme/tokens';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'quiet',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-full active:bg-raised"
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
