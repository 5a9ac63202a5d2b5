import {
  describeStatus,
  getStatusAppearance,
  hasEnded,
  useStatusClock,
  type Person,
} from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { countNameCharacters } from '@shared/names/displayName';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import type { SignLayout } from '../services/signLayout';

/** Sizes in layout units. */
const FONT_SIZES = { name: 0.6, longName: 0.4, headline: 0.82, detail: 0.39 };
const TEXT_WIDTH = 6.3;

/** The longest name that fits on one line at the regular size. */
const MAX_SHORT_NAME_LENGTH = 16;

function useSignText(person: Person): { headline: string; detail: string } {
  const { t } = useTranslation();
  const { label, timing } = describeStatus(person, useStatusClock(person), t);
  const { status, isConfirmed } = person;

  if (hasEnded(status)) return { headline: t('doorSign.noStatus'), detail: label };
  if (status === 'unknown') return { headline: t('doorSign.unconfirmed'), detail: label };
  if (!isConfirmed) {
    const detail = `${t('status.lastKnown', { label })} · ${timing}`;
    return { headline: t('doorSign.unconfirmed'), detail };
  }
  if (status === 'offline') return { headline: label, detail: timing ?? '' };
  return { headline: label, detail: `${t(`doorSign.devices.${status}`)} · ${timing}` };
}

interface SignTextProps {
  person: Person;
  layout: SignLayout;
}

/** The text already fills the screen, so it does not also follow the system's text size. */
export function SignText({ person, layout }: SignTextProps): ReactElement {
  const { direction, unit } = layout;
  const { headline, detail } = useSignText(person);
  const { variant, color } = getStatusAppearance(person);
  const isLongName = countNameCharacters(person.displayName) > MAX_SHORT_NAME_LENGTH;

  function getTextStyle(fontSizeInUnits: number): TextStyle {
    const fontSize = fontSizeInUnits * unit;
    return {
      fontSize,
      lineHeight: fontSize * 1.25,
      textAlign: direction === 'row' ? 'left' : 'center',
    };
  }

  return (
    <View className="max-w-full shrink" style={{ width: TEXT_WIDTH * unit }}>
      <AppText
        variant="title"
        color={variant === 'lit' ? 'text' : 'quiet'}
        allowFontScaling={false}
        style={getTextStyle(isLongName ? FONT_SIZES.longName : FONT_SIZES.name)}
      >
        {person.displayName}
      </AppText>
      <AppText
        variant="display"
        color={color}
        allowFontScaling={false}
        style={getTextStyle(FONT_SIZES.headline)}
      >
        {headline}
      </AppText>
      <AppText color="quiet" allowFontScaling={false} style={getTextStyle(FONT_SIZES.detail)}>
        {detail}
      </AppText>
    </View>
  );
}
