import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/language';
import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    // React Native renders plain text, so HTML escaping would corrupt names such as "Quill & Rowe".
    interpolation: { escapeValue: false },
  });
  return i18n;
}
