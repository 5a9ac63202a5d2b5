import { createInstance, type i18n } from 'i18next';
import type { DeviceServices } from '../device/deviceServices';
import enApp from './locales/en/app.json';
import enGlances from './locales/en/glances.json';
import frApp from './locales/fr/app.json';
import frGlances from './locales/fr/glances.json';

const en = { app: enApp, glances: enGlances };
const fr: typeof en = { app: frApp, glances: frGlances };
export const resources = { en, fr };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof en;
  }
}

function selectLanguage(languageTags: string[]): string {
  const languages = languageTags.map(tag => tag.split('-')[0] ?? tag);
  return languages.find(language => language in resources) ?? 'en';
}

export function createI18n({
  locale,
  lifecycle,
}: Pick<DeviceServices, 'locale' | 'lifecycle'>): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: selectLanguage(locale.getLanguageTags()),
    defaultNS: 'app',
    initAsync: false,
    // Translations are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });

  // Android changes the system language without restarting the process.
  lifecycle.onForegroundChange(() => {
    const language = selectLanguage(locale.getLanguageTags());
    if (language !== instance.language) void instance.changeLanguage(language);
  });
  return instance;
}
