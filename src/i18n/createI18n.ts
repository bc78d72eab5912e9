import {createInstance, type i18n} from 'i18next';

import type {Language, Settings} from '@types';

import {en} from './en';
import {es} from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {en: {translation: en}, es: {translation: es}},
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}

/** Resolves the `system` setting to the first supported device language, otherwise English. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return deviceLanguageCodes.find(code => code === 'es' || code === 'en') ?? 'en';
}
