import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const CLASS_BY_VARIANT = {
  display: 'font-display text-[2rem] leading-[2.375rem]',
  headline: 'font-display text-[1.75rem] leading-[2.25rem]',
  title: 'font-heading text-xl',
  name: 'font-heading text-lg leading-[1.5rem]',
  button: 'font-heading text-base',
  body: 'font-body text-base',
  bodyStrong: 'font-strong text-base',
  caption: 'font-body text-sm',
  captionStrong: 'font-strong text-sm',
  overline: 'font-strong text-xs uppercase tracking-[0.8px]',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof CLASS_BY_VARIANT;
  color?: ColorToken;
  headingLevel?: 1 | 2;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  headingLevel,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      className={clsx('min-w-0 max-w-full', CLASS_BY_VARIANT[variant], className)}
      style={[{ color: palette[color] }, style]}
    />
  );
});
