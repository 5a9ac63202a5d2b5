import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { IconName } from '../theme/iconGlyphs';
import type { ColorToken } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { LinearFill } from './GradientFill';
import { Icon } from './Icon';

const LABEL_COLOR_BY_VARIANT = {
  primary: 'on-brand',
  secondary: 'text',
  destructive: 'video',
} satisfies Record<string, ColorToken>;

const CLASS_BY_SIZE = { regular: 'min-h-14 px-6 py-3', compact: 'min-h-11 px-4 py-2' };

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOR_BY_VARIANT;
  size?: keyof typeof CLASS_BY_SIZE;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const labelColor = isDisabled ? 'offline' : LABEL_COLOR_BY_VARIANT[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 overflow-hidden rounded-panel bg-raised active:opacity-75',
        CLASS_BY_SIZE[size],
        className,
      )}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearFill from="brand" to="brand-deep" direction="diagonal" />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
      {icon && <Icon name={icon} size={20} color={labelColor} />}
      <AppText
        variant={size === 'regular' ? 'button' : 'captionStrong'}
        color={labelColor}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
