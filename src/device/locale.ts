import { getLocales } from 'react-native-localize';
import type { LocaleSettings } from '@shared/device/deviceServices';

export const locale: LocaleSettings = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
