import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown inside the field, after the text. */
  suffix?: string;
}

export function TextField({ label, error, suffix, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-brand' : 'border-raised';
  useAnnouncement(error);

  return (
    <View className="gap-2">
      <AppText aria-hidden variant="overline" color="quiet">
        {label}
      </AppText>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-field border-2 bg-card pr-4',
          error ? 'border-video' : validBorderClass,
        )}
      >
        <TextInput
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          {...inputProps}
          aria-label={label}
          placeholderTextColor={palette.offline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-13 min-w-0 flex-1 py-2 pl-4 font-body text-[1.125rem] text-text outline-none"
        />
        {suffix && (
          <AppText variant="caption" color={error ? 'video' : 'quiet'}>
            {suffix}
          </AppText>
        )}
      </View>
      {error && (
        <AppText variant="caption" color="video">
          {error}
        </AppText>
      )}
    </View>
  );
}
