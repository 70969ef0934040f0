import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(): i18n {
  const translator = createInstance();
  translator.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Translations render as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}
